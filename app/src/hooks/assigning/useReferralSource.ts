import { readReferralFile, REFERRAL_FILE_LIMITS } from '@porchlight/domain';
import type { DateOrder, ReferralFile } from '@porchlight/domain';
import { useState } from 'react';
import { pickFile, type PickedFile } from '../../platform/pickFile';
import { useStudentSelection } from '../students/useStudentSelection';
import { messageOf } from '../useSchemaForm';

export interface ReferralSource extends ReferralFile {
  name: string;
  file?: PickedFile;
}

/** Who is being referred: the rows of a file, or the students ticked on the Students tab. */
export function useReferralSource() {
  const selection = useStudentSelection();
  const [failure, setFailure] = useState<string>();
  const [source, setSource] = useState((): ReferralSource | undefined => {
    const rows = selection.students.map(({ studentNumber }, index) => ({
      line: index + 1,
      studentNumber,
    }));
    return rows.length > 0 ? { name: 'Selected students', rows, problems: [] } : undefined;
  });

  async function read(
    getFile: () => Promise<PickedFile | null | undefined>,
    dateOrder?: DateOrder,
  ) {
    try {
      const file = await getFile();
      if (!file) return;
      setSource({ ...(await readReferralFile(file.bytes, dateOrder)), name: file.name, file });
      setFailure(undefined);
    } catch (error) {
      setFailure(messageOf(error));
    }
  }
  return {
    source,
    failure,
    chooseFile: () =>
      read(() => pickFile({ kinds: ['csv', 'xlsx'], maxBytes: REFERRAL_FILE_LIMITS.maxBytes })),
    chooseDateOrder: (dateOrder: DateOrder) => read(async () => source?.file, dateOrder),
    /** Unticks the students, if they were the source. */
    finish: () => void (source?.file ?? selection.clear()),
  };
}

export type ReferralSourcing = ReturnType<typeof useReferralSource>;
