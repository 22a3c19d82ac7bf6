import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import type { Notice, NoticeAction } from '@/services/Notifier';

import type { DeviceState } from '../deviceState';
import type { FakePhone } from '../FakePhone';

function listNoticeActions(notice: Notice): [string, NoticeAction][] {
  if (notice.kind === 'lowBattery') return [['Stay connected', { type: 'stayConnected' }]];
  if (notice.kind !== 'trainingPrompt') return [];
  const action = { type: 'answerPrompt', packageId: notice.packageId } as const;
  return [
    ['Always allow', { ...action, answer: 'alwaysAllow' }],
    ['Never', { ...action, answer: 'never' }],
    ['Just now', { ...action, answer: 'justNow' }],
  ];
}

/** The clock, the counters, and what Android would show outside the app. */
export function DeviceStatus({
  phone,
  device,
}: {
  phone: FakePhone;
  device: DeviceState;
}): ReactElement {
  const { alarmAt, uptimeMs, alarmCount, commandCount, components, openedSystemScreen } = device;
  const facts = [
    alarmAt === null ? 'No alarm set' : `Alarm in ${Math.round((alarmAt - uptimeMs) / 1000)} s`,
    `${alarmCount} alarms fired`,
    `${commandCount} commands`,
    `CPU cap ${components.cpu}%`,
    `brightness ${components.brightness.level}`,
    ...(openedSystemScreen ? [`last opened: ${openedSystemScreen}`] : []),
  ];
  return (
    <View style={styles.status}>
      <Text variant="subtitle">Fake phone · {format(device.epochMs, 'EEE HH:mm:ss')}</Text>
      <Text variant="caption" color="textSecondary">
        {facts.join(' · ')}
      </Text>
      {Object.values(device.notices).map((notice) => (
        <ChipGroup key={notice.kind} label={notice.title}>
          <Text variant="caption" color="warning" style={styles.noticeText}>
            Notification: {notice.title} – {notice.body}
          </Text>
          {listNoticeActions(notice).map(([label, action]) => (
            <Chip
              key={label}
              role="button"
              label={label}
              onPress={() => void phone.pressNoticeAction(action)}
            />
          ))}
        </ChipGroup>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.xs },
  noticeText: { width: '100%' },
});
