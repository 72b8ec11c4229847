import type { ReactNode } from 'react';
import { Box, Card, Text } from '../common';

interface PanelProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function Panel({ title, caption, children }: PanelProps) {
  return (
    <Card className="grow">
      <Box>
        <Text variant="section" heading={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="secondary" color="muted">
            {caption}
          </Text>
        ) : null}
      </Box>
      {children}
    </Card>
  );
}

export function Dot({ color }: { color: string }) {
  return <Box className="h-3 w-3 rounded-full" style={{ backgroundColor: color }} />;
}
