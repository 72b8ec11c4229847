import {
  mappingFault,
  readRosterTable,
  recallChoices,
  ROSTER_FILE_LIMITS,
  schoolsInRoster,
} from '@porchlight/domain';
import type { FileTable, RosterChoices, RosterField, RosterSettings } from '@porchlight/domain';
import { useState } from 'react';
import { pickFile } from '../../platform/pickFile';
import { useServices } from '../useClient';
import { messageOf } from '../useSchemaForm';

export interface RosterFile extends RosterChoices {
  name: string;
  table: FileTable;
  settings: RosterSettings;
  schools: string[];
  /** What is wrong with the mapping. */
  fault?: string;
}

const assessed = (file: Omit<RosterFile, 'schools'>): RosterFile => ({
  ...file,
  schools: schoolsInRoster(file.table, file.mapping),
  fault: mappingFault(file.table, file.mapping),
});

/** The chosen file, which stays on the device, and how it is to be read. */
export function useRosterFile() {
  const { roster } = useServices();
  const [file, setFile] = useState<RosterFile>();
  const [reading, setReading] = useState<string>();
  const [failure, setFailure] = useState<string>();

  async function choose() {
    try {
      const picked = await pickFile({ kinds: ['csv', 'xlsx'], ...ROSTER_FILE_LIMITS });
      if (!picked) return;
      setFile(undefined);
      setFailure(undefined);
      setReading(picked.name);
      const [settings, table] = await Promise.all([
        roster.settings(),
        readRosterTable(picked.bytes),
      ]);
      if (table.rows.length + table.problems.length === 0) {
        throw new Error('This file has no rows under its header. Pick another one.');
      }
      setFile(assessed({ name: picked.name, table, settings, ...recallChoices(table, settings) }));
    } catch (error) {
      setFile(undefined);
      setFailure(messageOf(error));
    } finally {
      setReading(undefined);
    }
  }

  return {
    file,
    /** The name of the file that is being read. */
    reading,
    failure,
    choose,
    mapColumn: (field: RosterField, column: string) =>
      setFile(file && assessed({ ...file, mapping: { ...file.mapping, [field]: column } })),
    nameSchool: (code: string, name: string) =>
      setFile(
        (file) => file && { ...file, schoolNames: new Map(file.schoolNames).set(code, name) },
      ),
  };
}

export type RosterFileChooser = ReturnType<typeof useRosterFile>;
