import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge, Button, Card, ListRow } from '../../components';
import { EmailButton } from '../../components/records/EmailButton';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatDate } from '../../domain/dates';
import { DUE_WINDOW_DAYS, PLANNING_WINDOW_DAYS } from '../../domain/dueDates';
import { joinParts } from '../../domain/text';
import { useCommand } from '../../hooks/useCommand';
import { useUpdateSettings } from '../../hooks/useSettings';
import { retestEndpoints } from '../../store/endpoints/retests';

export function DueSiteCard({ dueSite }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const sendReminder = useCommand(
    retestEndpoints.sendReminder,
    'Email not opened',
  );
  const { overdueCount, soonCount, laterCount, undatedCount, firstDueDate } =
    dueSite;
  const actionProps = {
    variant: 'outline',
    isCompact: true,
    style: tw`flex-1`,
  };

  function openRetests() {
    updateSettings({ currentSiteId: dueSite.id });
    navigation.navigate('Retests');
  }

  return (
    <Card role="group" aria-label={dueSite.name} style={tw`my-1.5`}>
      <ListRow
        icon="building"
        title={dueSite.name}
        subtitle={joinParts(
          dueSite.customerName,
          firstDueDate && `from ${formatDate(firstDueDate)}`,
        )}
        style={tw`pt-3.5`}
      />
      <View style={tw`flex-row flex-wrap gap-2 px-3.5`}>
        {overdueCount > 0 && (
          <Badge icon="alert" tone="fail" label={`${overdueCount} overdue`} />
        )}
        {soonCount > 0 && (
          <Badge
            icon="clock"
            tone="warning"
            label={`${soonCount} within ${DUE_WINDOW_DAYS} days`}
          />
        )}
        {laterCount > 0 && (
          <Badge
            icon="calendar"
            tone="accent"
            label={`${laterCount} in ${
              DUE_WINDOW_DAYS + 1
            }–${PLANNING_WINDOW_DAYS} days`}
          />
        )}
        {undatedCount > 0 && (
          <Badge
            icon="wrench"
            tone="neutral"
            label={`${undatedCount} failed or undated`}
          />
        )}
      </View>
      <View style={tw`flex-row gap-2 p-3.5`}>
        <EmailButton
          {...actionProps}
          label="Remind"
          customer={{
            id: dueSite.customerId,
            name: dueSite.customerName,
            email: dueSite.email,
          }}
          onSend={recipient => sendReminder({ dueSite, recipient })}
        />
        <Button
          {...actionProps}
          icon="listChecks"
          label="Test here"
          onPress={openRetests}
        />
      </View>
    </Card>
  );
}
