import { Dialog, LeaveGuard, type DiscardDialog } from '../modals';

const StopDialog: typeof DiscardDialog = (answers) => (
  <Dialog
    title="Stop importing?"
    message="The students imported so far are saved. Import the same file again to finish."
    confirmLabel="Stop"
    cancelLabel="Keep importing"
    {...answers}
  />
);

/** Leaving the page ends the import, so it asks first. */
export const StopImportGuard = () => <LeaveGuard form={{ dirty: true }} Question={StopDialog} />;
