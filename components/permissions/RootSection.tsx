import type { ReactElement } from 'react';

import { Button, Card, FieldError, SectionHeading, Text } from '@/components/ui';
import { usePrivilegeStatus } from '@/hooks/usePrivilegeStatus';
import type { PrivilegeStatus } from '@/services/PermissionService';

/** Root is requested only by this button, because a request makes the root manager prompt. */
export function RootSection({ root }: Pick<PrivilegeStatus, 'root'>): ReactElement {
  const { requestPrivilege, requestedSource } = usePrivilegeStatus();
  const isDenied = root === 'denied';
  return (
    <>
      <SectionHeading title="Or with root" />
      <Card>
        <Text variant="bodyStrong">Is your phone rooted?</Text>
        <Text variant="caption" color="textSecondary">
          Root is full access to Android, which some owners unlock themselves. If that is new to
          you, use Shizuku. Root lasts through restarts, and can also cap the CPU.
        </Text>
        {isDenied && (
          <FieldError message="No root access. Either this phone isn't rooted, or your root manager refused Voltnap." />
        )}
        <Button
          label={isDenied ? 'Ask for root again' : 'Use root'}
          variant="secondary"
          isLoading={requestedSource === 'root'}
          onPress={() => requestPrivilege('root')}
        />
      </Card>
    </>
  );
}
