export const AUDIT_KIND_LABELS = {
  casework: 'Casework',
  students: 'Students',
  exports: 'Exports and prints',
  signIns: 'Sign-ins',
  team: 'Team',
  routes: 'Routes',
  district: 'District',
};
export type AuditKind = keyof typeof AUDIT_KIND_LABELS;

/** Every action that the log holds, as the rest of a sentence that starts with who did it. */
export const AUDIT_PHRASES = {
  casework: {
    'assignment.create': 'created an assignment for {student}',
    'assignment.update': 'edited an assignment for {student}',
    'assignment.close': 'closed an assignment for {student}',
    'assignment.reopen': 'reopened an assignment for {student}',
    'assignment.delete': 'deleted an assignment for {student}',
    'assignment.redact': 'took an erased student’s name out of the record of {student}',
    'attempt.create': 'recorded an attempt for {student}',
    'attempt.correct': 'corrected an attempt for {student}',
    'attempt.void': 'voided an attempt for {student}',
    'lateNote.receive': 'sent a late note about {student}',
    'lateNote.file': 'filed a late note about {student}',
    'lateNote.dismiss': 'dismissed a late note about {student}',
  },
  students: {
    'student.create': 'added {student}',
    'student.update': 'edited the details of {student}',
    'student.pin': 'placed the map pin for {student}',
    'student.propose': 'proposed new details for {student}',
    'student.acceptProposal': 'accepted new details for {student}',
    'student.declineProposal': 'declined new details for {student}',
    'student.erase': 'erased a student',
  },
  exports: {
    'export.assignments': 'exported the assignments of {students}',
    'export.attempts': 'exported the attempts for {students}',
    'export.history': 'printed the contact history of {student}',
    'export.mileage': 'exported a mileage log',
  },
  signIns: {
    'session.sign_in': 'signed in',
    'session.sign_out': 'signed out',
    'session.end': 'signed one of their devices out',
    'session.token_reuse': 'was signed out of a device because its sign-in may have been copied',
  },
  team: {
    'user.create': 'created an account for {person}',
    'user.invite': 'invited {person}',
    'user.update': 'edited the account of {person}',
    'user.deactivate': 'deactivated {person}',
    'user.reactivate': 'reactivated {person}',
    'user.change_password': 'changed their password',
    'user.reset_password': 'reset their password',
    'user.accept_invitation': 'accepted their invitation',
  },
  routes: {
    'route.create': 'created a route',
    'route.update': 'edited a route',
    'route.move': 'marked a route {status}',
    'route.stop': 'marked a stop {status}',
    'route.delete': 'deleted a route',
    'route.measure': 'measured a route along the roads',
  },
  district: {
    'district.create': 'created the district',
    'map.import': 'imported a map',
    'addresses.import': 'imported address points',
    'students.locate': 'had map pins found for students who had none',
    'roster.settings': 'saved the roster import settings',
  },
} satisfies Record<AuditKind, Record<string, string>>;

/** The server's own bookkeeping. It follows most route edits, so it is listed only with those. */
export const AUTOMATIC_ACTION: AuditAction = 'route.measure';

export type AuditAction = { [Kind in AuditKind]: keyof (typeof AUDIT_PHRASES)[Kind] }[AuditKind];
