import { View } from 'react-native';
import { ReportList } from '../../components/records/ReportList';
import { useTheme } from '../../context/ColorSchemeProvider';
import { SignatureList } from './SignatureList';

export function EarlierPaperwork({ job }) {
  const { tw } = useTheme();
  const signatures = job.signatures.filter(
    ({ id }) => id !== job.signature?.id,
  );
  return (
    <View style={tw`mt-2 gap-3`}>
      {signatures.length > 0 && (
        <SignatureList title="Earlier signatures" signatures={signatures} />
      )}
      <ReportList
        title="Earlier certificates"
        reports={job.reports.filter(({ id }) => id !== job.currentReport?.id)}
      />
    </View>
  );
}
