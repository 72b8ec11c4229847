import { foldText } from '../common';
import { quoted, RowFault } from '../files/cells';

const SPELLED = new Map(
  [
    'k kg kn kf kp ka kdg k5 0k kinder kindergarten kindergarden',
    'first one',
    'second two',
    'third three',
    'fourth four',
    'fifth five',
    'sixth six',
    'seventh seven',
    'eighth eight',
    'ninth nine freshman',
    'tenth ten sophomore',
    'eleventh eleven junior',
    'twelfth twelve senior',
  ].flatMap((words, grade) => words.split(' ').map((word) => [word, grade])),
);
const LAST_GRADE = 12;
const BEFORE_KINDERGARTEN =
  /^(pk|pre|tk|ps|pr$|jk|ec|it$|k[34]|[34]k|p[34]|transitional|infant|headstart)/;
const HAS_LEFT = /^(99|graduated?|alumni|postgraduate)$/;
const UNGRADED = /^(ug|un|ungraded)$/;

export function readGrade(written: string): number {
  const key = foldText(written.replace(/[.,]0+$/, ''))
    .replace(/^(grade|grd|gr|g)(?![a-z])|grade$/, '')
    .replaceAll(' ', '');
  const leftOut = (why: string) =>
    new RowFault(`Grade ${quoted(written)} ${why}. Only kindergarten to grade 12 is imported.`);
  if (/^[-−–(]\s*0?[1-9]/.test(written) || BEFORE_KINDERGARTEN.test(key)) throw leftOut('is pre-K');
  const grade = SPELLED.get(key) ?? Number(/^(\d{1,3})(st|nd|rd|th)?$/.exec(key)?.[1]);
  if (grade <= LAST_GRADE && !/\d\D+\d/.test(written.replace(/[.,]0+$/, ''))) return grade;
  if (HAS_LEFT.test(key)) throw leftOut('means that the student has left');
  throw leftOut(UNGRADED.test(key) ? 'means ungraded' : 'is not one that Porchlight knows');
}
