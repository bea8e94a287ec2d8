import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, ProgressDialog } from '../../components';
import { EmailButton } from '../../components/records/EmailButton';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useNotifications } from '../../context/NotificationProvider';
import { formatCertificateNumber } from '../../domain/job/certificates';
import { useCommand, useLongCommand } from '../../hooks/useCommand';
import { jobEndpoints } from '../../store/endpoints/jobs';
import { COLORS } from '../../theme/tokens';

/** Sign, issue, email: the next of the three is the primary button. */
export function JobActions({
  job: { site, customer, dateRange, summary, signature, currentReport },
}) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { showToast } = useNotifications();
  const [issueReport, issueTask] = useLongCommand(
    jobEndpoints.issueReport,
    'Certificate not issued',
  );
  const [emailSummary, emailTask] = useLongCommand(
    jobEndpoints.emailJobSummary,
    'Email not opened',
  );
  const viewReport = useCommand(
    jobEndpoints.viewReport,
    'Certificate not opened',
  );
  const scope = { siteId: site.id, dateRange };

  function requestSignature() {
    const { testIds, lastSavedAt, totals, outstandingAppliances } = summary;
    navigation.navigate('Signature', {
      ...scope,
      testIds,
      lastSavedAt,
      totals,
      outstandingCount: outstandingAppliances.length,
    });
  }

  async function issueCertificate() {
    const { data: report } = await issueReport({
      ...scope,
      colors: COLORS.light,
    });
    if (report) {
      showToast(`Certificate ${formatCertificateNumber(report)} issued`);
    }
  }

  const getButtonProps = isPrimary =>
    isPrimary
      ? { style: tw`w-full` }
      : { variant: 'outline', isCompact: true, style: tw`flex-1 px-2` };
  const certificateProps = currentReport
    ? { label: 'View certificate', onPress: () => viewReport(currentReport) }
    : { label: 'Issue certificate', onPress: issueCertificate };

  return (
    <View style={tw`flex-1 flex-row flex-wrap gap-2`}>
      <Button
        icon="certificate"
        {...certificateProps}
        {...getButtonProps(Boolean(signature) && !currentReport)}
      />
      <EmailButton
        label="Email Summary"
        customer={customer}
        onSend={recipient =>
          emailSummary({
            ...scope,
            recipient,
            isReportAttached: currentReport !== null,
          })
        }
        {...getButtonProps(Boolean(signature && currentReport))}
      />
      {!signature && (
        <Button
          icon="signature"
          label="Get signature"
          onPress={requestSignature}
          {...getButtonProps(true)}
        />
      )}
      <ProgressDialog title="Making the certificate" task={issueTask} />
      <ProgressDialog title="Preparing the email" task={emailTask} />
    </View>
  );
}
