import {
  useRosterFile,
  type RosterFile,
  type RosterFileChooser,
} from '../../hooks/roster/useRosterFile';
import { useRosterImport } from '../../hooks/roster/useRosterImport';
import { useStudentSelection } from '../../hooks/students/useStudentSelection';
import { ChooseRosterScreen } from '../../screens/private/roster/ChooseRosterScreen';
import { RosterImportedScreen } from '../../screens/private/roster/RosterImportedScreen';
import { RosterMappingScreen } from '../../screens/private/roster/RosterMappingScreen';
import { RosterPreviewScreen } from '../../screens/private/roster/RosterPreviewScreen';
import { RosterProgressScreen } from '../../screens/private/roster/RosterProgressScreen';
import type { PageProps } from '../pages';

type Props = Pick<PageProps<'RosterImport'>, 'navigation'>;

function ImportSteps({
  file,
  chooser,
  navigation,
}: Props & { file: RosterFile; chooser: RosterFileChooser }) {
  const { progress, preview, outcome, failure, check, save, changeMapping } = useRosterImport(file);
  const selection = useStudentSelection();
  const showStudents = () => navigation.popTo('Tabs', { screen: 'Students' });
  function assignFromFile() {
    selection.clear();
    navigation.replace('BulkAssign');
  }

  if (progress) return <RosterProgressScreen {...progress} />;
  if (outcome)
    return (
      <RosterImportedScreen summary={outcome} onAssign={assignFromFile} onDone={showStudents} />
    );
  if (!preview)
    return (
      <RosterMappingScreen file={file} chooser={chooser} failure={failure} onPreview={check} />
    );
  return (
    <RosterPreviewScreen
      file={file}
      summary={preview.summary}
      otherPeople={preview.roster.otherPeople}
      failure={failure}
      onChangeMapping={changeMapping}
      onImport={save}
      onDone={showStudents}
    />
  );
}

export function RosterImportRoute({ navigation }: Props) {
  const chooser = useRosterFile();
  if (!chooser.file) return <ChooseRosterScreen {...chooser} />;
  return <ImportSteps file={chooser.file} chooser={chooser} navigation={navigation} />;
}
