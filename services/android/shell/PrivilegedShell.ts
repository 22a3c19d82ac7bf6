import type {
  NativePowerSystem,
  NativeShellResult,
} from '@/modules/power-system/src/NativePowerSystem';

const ROOT_UID = 0;

/** `svc` and `cmd` report some failures only in their output, with exit code 0. */
const FAILURE_PATTERN =
  /exception|error|failed|failure|denied|unknown command|usage:|available commands|can't find/i;

export interface PrivilegedShell {
  /** False for Shizuku started through debugging, which runs as the shell user. */
  isRoot: boolean;
  /** `argumentVector` must come from `shellCommands.ts`. */
  run(argumentVector: string[]): Promise<NativeShellResult>;
}

export function isSuccessful({ exitCode, output }: NativeShellResult): boolean {
  return exitCode === 0 && !FAILURE_PATTERN.test(output);
}

/** Resolves to null without a privilege. Root comes first, because it survives WiFi going off. */
export async function findShell(native: NativePowerSystem): Promise<PrivilegedShell | null> {
  const { isRootAvailable, shizukuUid } = await native.readPrivileges();
  if (isRootAvailable) {
    return { isRoot: true, run: (argumentVector) => native.runRootCommand(argumentVector) };
  }
  if (shizukuUid === null) return null;
  return {
    isRoot: shizukuUid === ROOT_UID,
    run: (argumentVector) => native.runShizukuCommand(argumentVector),
  };
}
