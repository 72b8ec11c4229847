/** Every page, for each role that has it, with words that show only once it has loaded. */
export const PAGE_TOUR = {
  signedOut: [
    ['SignIn', '', 'Password'],
    ['ResetPassword', 'reset', 'Email'],
  ],
  advocate: [
    ['Assignments', '', '{listed}'],
    ['Assignment', 'assignments/{tried}', '{reason}'],
    ['Outcome', 'assignments/{tried}/outcome', 'Contact made'],
    ['CorrectAttempt', 'assignments/{tried}/attempts/{attempt}', 'Contact made'],
    ['Routes', 'routes', 'North side'],
    ['Route', 'routes/{in_progress}', 'Complete route'],
    ['Route', 'routes/{draft}', 'Optimize order'],
    ['Route', 'routes/{completed}', 'Riverside round'],
    ['RouteImport', 'routes/{draft}/import', 'student_id'],
    ['Mileage', 'mileage', ' mi'],
    ['MyFigures', 'figures', 'When families answer'],
    ['NeedsAttention', 'attention', 'Nothing'],
    ['PendingChanges', 'pending', 'sent'],
    ['Profile', 'profile', '0 pending changes'],
    ['ChangePassword', 'profile/password', 'Current password'],
    ['Devices', 'profile/devices', 'This device'],
  ],
  coordinator: [
    ['Assignments', '', '{firstInDistrict}'],
    ['Assignment', 'assignments/{tried}', '{reason}'],
    ['NewAssignment', 'assignments/new', 'Referral reason'],
    ['EditAssignment', 'assignments/{tried}/edit', 'Referral reason'],
    ['BulkAssign', 'assignments/bulk', 'file'],
    ['Students', 'students', '{firstStudent}'],
    ['Student', 'students/{student}', '{guardian}'],
    ['NewStudent', 'students/new', 'Student number'],
    ['EditStudent', 'students/{student}/edit', 'Student number'],
    ['RosterImport', 'students/import', 'file'],
    ['Routes', 'routes', 'North side'],
    ['Route', 'routes/{in_progress}', 'Morning round'],
    ['Mileage', 'mileage', 'Avery Sample'],
    ['Team', 'team', 'Avery Sample'],
    ['Overview', 'overview', 'When families answer'],
    ['Records', 'overview/records?unit=attempt', 'Avery Sample'],
    ['AuditLog', 'audit', 'signed in'],
    ['NeedsAttention', 'attention', 'Nothing'],
    ['Profile', 'profile', 'Coordinator'],
  ],
};

export const filledIn = (text: string, values: Record<string, string>) =>
  text.replace(/\{(\w+)\}/g, (_, name) => values[name]);
