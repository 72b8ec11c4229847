import { useQueue } from '../useClient';

export const useAttentionCount = () => useQueue((queue) => queue.refused.length);
