import {
  formatDate,
  gradeLabel,
  studentName,
  TYPE_LABELS,
  type AssignmentDetail,
} from '@porchlight/domain';
import clsx from 'clsx';
import { cloneElement, memo } from 'react';
import type { RowFocus } from '../../hooks/assignments/useRowFocus';
import { Box, Pill, StatusPill, TapBox, Text, Tick, Touchable } from '../common';
import { AssignmentMarks } from './AssignmentMarks';
import { STUDENT_COLUMN_SIZE, type Column, type RowFacts } from './tableColumns';

interface TickCellProps {
  role: 'cell' | 'columnheader';
  label: string;
  checked: boolean;
  onPress: () => void;
}

export function TickCell({ role, label, checked, onPress }: TickCellProps) {
  return (
    <Box role={role} className="-ml-2">
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        onPress={onPress}
        className="h-[44px] w-[44px] items-center justify-center"
      >
        <Tick checked={checked} />
      </Touchable>
    </Box>
  );
}

interface TableRowProps extends RowFacts {
  columns: Column[];
  /** Its detail is open beside the table. */
  isOpen: boolean;
  withType: boolean;
  /** Undefined when rows cannot be selected. */
  checked?: boolean;
  register: RowFocus['register'];
  onOpen: (assignment: AssignmentDetail) => void;
  onToggle: (assignment: AssignmentDetail) => void;
}

export const TableRow = memo(function TableRow({
  columns,
  isOpen,
  withType,
  checked,
  register,
  onOpen,
  onToggle,
  ...row
}: TableRowProps) {
  const { assignment, today } = row;
  const { id, student, type, grade, school, status, dueDate } = assignment;
  const name = studentName(student);
  const has = (wanted: Column['sort']) => columns.some(({ sort }) => sort === wanted);
  const facts = has('school') ? [`ID ${student.studentNumber}`] : [gradeLabel(grade), school];
  const open = () => onOpen(assignment);
  return (
    <TapBox
      role="row"
      onPress={open}
      className={clsx(
        'min-h-14 flex-row items-center border-b border-line pl-3',
        isOpen ? 'relative bg-fill' : 'hover:bg-fill active:bg-fill',
      )}
    >
      {isOpen && <Box className="absolute bottom-0 left-0 top-0 w-[3px] bg-accent" />}
      {checked !== undefined && (
        <TickCell
          role="cell"
          label={`Select ${name}`}
          checked={checked}
          onPress={() => onToggle(assignment)}
        />
      )}
      <Box
        role="cell"
        className={clsx(
          STUDENT_COLUMN_SIZE,
          'flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5 py-1 pr-2',
        )}
      >
        <Touchable
          {...register(id)}
          aria-expanded={isOpen}
          onPress={open}
          className="min-h-11 min-w-11 max-w-full justify-center"
        >
          <Text variant="label">{name}</Text>
          {/* On one line, so that rows keep their places when a detail narrows the table. */}
          <Text
            variant="caption"
            color="muted"
            numberOfLines={has('school') && !withType ? undefined : 1}
          >
            {[withType && TYPE_LABELS[type], ...facts].filter(Boolean).join(' · ')}
          </Text>
        </Touchable>
        {!has('status') && <StatusPill status={status} />}
        {!has('dueDate') && <Pill label={`Due ${formatDate(dueDate, 'MMM D')}`} />}
        <AssignmentMarks assignment={assignment} today={today} />
      </Box>
      {columns.map(({ sort, size, cellFor }) => cloneElement(cellFor(size, row), { key: sort }))}
    </TapBox>
  );
});
