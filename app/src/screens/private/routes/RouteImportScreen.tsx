import { countOf, ROUTE_FILE_LIMITS } from '@porchlight/domain';
import {
  Banner,
  Box,
  Button,
  EmptyState,
  Group,
  GroupRow,
  Icon,
  Text,
  toast,
} from '../../../components/common';
import { ImportPreviewList } from '../../../components/routes/ImportPreviewList';
import { usePlannedVisits } from '../../../hooks/routes/useOwnRoutes';
import type { RouteDetail } from '../../../hooks/routes/useRouteDetail';
import { useRouteImport } from '../../../hooks/routes/useRouteImport';
import { DetailPage, PageScroll } from '../../../layouts';

const LIMITS = `${ROUTE_FILE_LIMITS.maxRows} rows and ${Math.round(ROUTE_FILE_LIMITS.maxBytes / 2 ** 20)} MB`;

function FileGuide() {
  return (
    <PageScroll>
      <EmptyState
        icon="document-text-outline"
        title="Add many visits at once"
        hint={`Choose a CSV file of up to ${LIMITS}. You will see what matches before anything is added.`}
      />
      <Group title="Columns">
        <GroupRow icon="person-outline" label="student_id" detail="The student’s number" />
        <GroupRow
          icon="clipboard-outline"
          label="visit_id"
          detail="Optional. Picks one of several open visits."
        />
        <GroupRow icon="home-outline" label="address" detail="Optional. Used for this stop only." />
      </Group>
    </PageScroll>
  );
}

export function RouteImportScreen({ onDone, ...detail }: RouteDetail & { onDone: () => void }) {
  const { fileName, preview, failure, choose, confirm } = useRouteImport(detail);
  const planned = usePlannedVisits(detail.route.id);
  if (!preview) {
    const footer = (
      <>
        <Banner message={failure} />
        <Button icon="folder-open-outline" label="Choose a CSV file" onPress={choose} />
      </>
    );
    return (
      <DetailPage title="Import" footer={footer}>
        <FileGuide />
      </DetailPage>
    );
  }

  const count = preview.matched.length;
  async function addMatched() {
    await confirm(() => toast.success(`${countOf(count, 'stop')} added`));
    onDone();
  }
  return (
    <DetailPage
      title="Import"
      footer={
        <Button
          label="Confirm import"
          disabledBecause={count === 0 ? 'No row can be added. Choose another file.' : null}
          onPress={addMatched}
        />
      }
    >
      <Box className="w-full max-w-2xl flex-1 self-center">
        <ImportPreviewList
          preview={preview}
          planned={planned}
          header={
            <Box className="flex-row items-center gap-2">
              <Icon name="document-text-outline" />
              <Text variant="label" numberOfLines={1} className="flex-1">
                {fileName}
              </Text>
              <Button small look="link" label="Choose another" onPress={choose} />
            </Box>
          }
        />
      </Box>
    </DetailPage>
  );
}
