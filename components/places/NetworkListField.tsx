import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, Icon, IconButton, ListRow, Text, TextField } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { QUERY_KEYS } from '@/constants/queryKeys';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useServices } from '@/hooks/useServices';

import { LocationReasonSheet } from './LocationReasonSheet';
import { addNetworkName, type PlaceFormValues } from './placeFormValues';

/** An SSID holds at most 32 bytes, so no name has more characters. */
const MAX_NETWORK_NAME_LENGTH = 32;

export function NetworkListField({ control }: { control: Control<PlaceFormValues> }): ReactElement {
  const { location } = useServices();
  const { field: names } = useController({ control, name: 'keepEnabledNetworks' });
  const { field: draft } = useController({ control, name: 'networkNameDraft' });
  const [isReasonVisible, setIsReasonVisible] = useState(false);
  const isAvailable = useLocationAccess().missingPermission !== 'location';
  const { data: connectedName } = useQuery({
    queryKey: QUERY_KEYS.wifiNetworkName,
    queryFn: () => location.getWifiNetworkName(),
    enabled: isAvailable,
    gcTime: 0,
  });
  const namesWithConnected = addNetworkName(names.value, connectedName ?? '');

  function addDraft(): void {
    names.onChange(addNetworkName(names.value, draft.value));
    draft.onChange('');
  }

  return (
    <Card>
      <Text variant="caption" color="textSecondary">
        WiFi stays on while you&apos;re connected to one of these, wherever you are.
      </Text>
      {names.value.length > 0 && (
        <View role="list" aria-label="Networks" style={styles.list}>
          {names.value.map((name) => (
            <ListRow
              key={name}
              role="listitem"
              variant="plain"
              title={name}
              leading={<Icon icon={Wifi} color="primary" />}
              trailing={
                <IconButton
                  icon={X}
                  label={`Remove ${name}`}
                  onPress={() => names.onChange(names.value.filter((other) => other !== name))}
                />
              }
            />
          ))}
        </View>
      )}
      {isAvailable ? (
        <>
          {namesWithConnected.length > names.value.length && (
            <Button
              label={`Add “${connectedName}” (connected)`}
              variant="soft"
              icon={Wifi}
              onPress={() => names.onChange(namesWithConnected)}
            />
          )}
          <View style={styles.draftLine}>
            <View style={styles.draft}>
              <TextField
                label="Network name"
                value={draft.value}
                onChangeText={draft.onChange}
                onSubmitEditing={addDraft}
                maxLength={MAX_NETWORK_NAME_LENGTH}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="done"
              />
            </View>
            <IconButton
              icon={Plus}
              label="Add network"
              color="primary"
              size="lg"
              isDisabled={draft.value.trim() === ''}
              onPress={addDraft}
            />
          </View>
        </>
      ) : (
        <Banner
          tone="warning"
          icon={WifiOff}
          title="Unavailable"
          message="Android shares network names only with apps that may use your location."
          action={{ label: 'Allow location', onPress: () => setIsReasonVisible(true) }}
        />
      )}
      <LocationReasonSheet isVisible={isReasonVisible} onClose={() => setIsReasonVisible(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The 48 dp buttons overlap the card's padding and gaps, so that their icons align with its edge.
  list: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
  draftLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.sm,
  },
  draft: { flex: 1 },
});
