import {
  previewImport,
  readRouteFile,
  ROUTE_FILE_LIMITS,
  toAddStops,
  type RouteFile,
} from '@porchlight/domain';
import { useMemo, useState } from 'react';
import { pickFile } from '../../platform/pickFile';
import { messageOf } from '../useSchemaForm';
import { confirmFirst } from '../useStoreSlice';
import type { RouteDetail } from './useRouteDetail';
import { useRouteEditor } from './useRouteEditor';

export function useRouteImport(detail: RouteDetail) {
  // Once confirmed the preview stands still, or every added row would turn into a duplicate.
  const [confirmed, setConfirmed] = useState<RouteDetail>();
  const { route, visits } = confirmed ?? detail;
  const edit = useRouteEditor(route.id);
  const [file, setFile] = useState<RouteFile & { name: string }>();
  const [failure, setFailure] = useState<string>();
  const preview = useMemo(
    () => file && previewImport(file, route, visits.values()),
    [file, route, visits],
  );

  async function choose() {
    try {
      const picked = await pickFile({ kinds: ['csv'], maxBytes: ROUTE_FILE_LIMITS.maxBytes });
      if (!picked) return;
      setFile({ ...readRouteFile(picked.bytes), name: picked.name });
      setFailure(undefined);
    } catch (error) {
      setFile(undefined);
      setFailure(messageOf(error));
    }
  }

  const confirm = (announce: () => void) =>
    confirmFirst(
      async () => {
        const stops = preview?.matched.map(({ stop }) => stop) ?? [];
        await edit((latest) => toAddStops(latest, stops, visits));
        announce();
      },
      () => setConfirmed({ route, visits }),
    );
  return { fileName: file?.name, preview, failure, choose, confirm };
}
