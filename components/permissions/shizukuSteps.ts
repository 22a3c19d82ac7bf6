import type { PrivilegeStatus, SystemScreen } from '@/services/PermissionService';

import type { StepState } from './NumberedStep';

type ShizukuStatus = PrivilegeStatus['shizuku'];

export interface StepAction {
  label: string;
  /** The screen to open, or `request` to ask Shizuku for access. */
  target: SystemScreen | 'request';
}

export interface ShizukuStep {
  /** The status in which the user has to do this step. */
  status: ShizukuStatus;
  title: string;
  instructions: string[];
  actions: StepAction[];
}

const STATUS_ORDER: ShizukuStatus[] = ['notInstalled', 'notRunning', 'notAuthorized', 'ready'];

const OPEN_SHIZUKU: StepAction = { label: 'Open Shizuku', target: 'shizuku' };
const OPEN_DEVELOPER_OPTIONS: StepAction = {
  label: 'Open Developer options',
  target: 'developerOptions',
};

const INSTALL_STEP: ShizukuStep = {
  status: 'notInstalled',
  title: 'Install Shizuku',
  instructions: [
    'Shizuku is a free, open-source app from another maker. It lends Voltnap the access that Android holds back, and you can remove it at any time.',
  ],
  actions: [{ label: 'Get Shizuku', target: 'shizuku' }],
};

const DEVELOPER_OPTIONS_STEP: ShizukuStep = {
  status: 'notRunning',
  title: 'Unlock Developer options',
  instructions: [
    'In About phone, tap "Build number" seven times. Some phones list it under "Software information".',
  ],
  actions: [{ label: 'Open About phone', target: 'aboutPhone' }],
};

const WIRELESS_STEPS: ShizukuStep[] = [
  {
    status: 'notRunning',
    title: 'Pair Shizuku with your phone',
    instructions: [
      'Join a WiFi network, then tap "Pairing" in Shizuku.',
      'In Developer options, turn on "USB debugging" and "Wireless debugging".',
      'Tap "Wireless debugging", then "Pair device with pairing code". Type that code into Shizuku\'s notification.',
    ],
    actions: [OPEN_SHIZUKU, OPEN_DEVELOPER_OPTIONS],
  },
  {
    status: 'notRunning',
    title: 'Start Shizuku',
    instructions: ['With Wireless debugging on, tap "Start" in Shizuku. Then come back here.'],
    actions: [OPEN_SHIZUKU],
  },
];

const COMPUTER_STEPS: ShizukuStep[] = [
  {
    status: 'notRunning',
    title: 'Connect a computer',
    instructions: [
      'Before Android 11, Shizuku needs a computer to start. Download Google\'s free "SDK Platform Tools" on it.',
      'In Developer options, turn on "USB debugging". Plug the phone in, and allow the computer when the phone asks.',
    ],
    actions: [OPEN_DEVELOPER_OPTIONS],
  },
  {
    status: 'notRunning',
    title: 'Start Shizuku',
    instructions: [
      'In Shizuku, tap "View command". Run that command on the computer, in a terminal in the Platform Tools folder. Then come back here.',
    ],
    actions: [OPEN_SHIZUKU],
  },
];

const AUTHORIZE_STEP: ShizukuStep = {
  status: 'notAuthorized',
  title: 'Allow Voltnap',
  instructions: [
    'Choose "Allow all the time" when Shizuku asks. If Shizuku opens instead, turn Voltnap on in its list of authorised apps.',
  ],
  actions: [{ label: 'Allow Voltnap', target: 'request' }],
};

export function listShizukuSteps(hasWirelessDebugging: boolean): ShizukuStep[] {
  const startSteps = hasWirelessDebugging ? WIRELESS_STEPS : COMPUTER_STEPS;
  return [INSTALL_STEP, DEVELOPER_OPTIONS_STEP, ...startSteps, AUTHORIZE_STEP];
}

/** `status` does not tell the steps that start Shizuku apart, so they are current together. */
export function getStepState(step: ShizukuStep, status: ShizukuStatus): StepState {
  if (step.status === status) return 'current';
  return STATUS_ORDER.indexOf(step.status) < STATUS_ORDER.indexOf(status) ? 'done' : 'upcoming';
}
