import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { describeAlarmDetails, getAlarmTitle } from '../../components/alarms/alarmDisplay';
import { DetailSection } from '../../components/DetailSection';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { Alarm } from '../../networking/generated/api';
import { SPACING } from '../../theme/scales';

const CHEVRON = <Icon name="chevron-right" size={12} color="onSurfaceVariant" />;

export function PdfLink(document: ReactNavigation.RootParamList['PdfViewer']) {
  const navigation = useNavigation();
  return (
    <View style={styles.pdfLink}>
      <ListCard>
        <ListRow
          icon="file-pdf"
          title="Report PDF"
          subtitle="View, download or share"
          trailing={CHEVRON}
          onPress={() => navigation.navigate('PdfViewer', document)}
        />
      </ListCard>
    </View>
  );
}

export function AlarmLink({ alarm }: { alarm: Alarm }) {
  const navigation = useNavigation();
  const { systemId, pointId } = alarm;
  const details = useCurrentTime(nowMs =>
    describeAlarmDetails({ ...alarm, isAcknowledgementQueued: false }, nowMs),
  );
  return (
    <DetailSection title="Started from an alarm">
      <ListCard>
        <ListRow
          icon="bell"
          tone={alarm.endedAt === null ? 'alarm' : 'neutral'}
          title={getAlarmTitle(alarm, true)}
          subtitle={details}
          trailing={CHEVRON}
          onPress={() => navigation.navigate('PointChart', { systemId, pointId })}
        />
      </ListCard>
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  pdfLink: { marginTop: SPACING.md },
});
