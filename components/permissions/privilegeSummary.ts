import type { PrivilegeStatus } from '@/services/PermissionService';

export interface PrivilegeSummary {
  isReady: boolean;
  /** The state in a few words, such as "Shizuku isn't running". */
  statusText: string;
}

const SHIZUKU_STATUS_TEXTS: Record<PrivilegeStatus['shizuku'], string> = {
  notInstalled: 'Not set up',
  notRunning: "Shizuku isn't running",
  notAuthorized: 'Waiting for your approval',
  ready: 'On, through Shizuku',
};

export function summarizePrivilege({ shizuku, root }: PrivilegeStatus): PrivilegeSummary {
  if (root === 'granted') return { isReady: true, statusText: 'On, through root' };
  return { isReady: shizuku === 'ready', statusText: SHIZUKU_STATUS_TEXTS[shizuku] };
}
