import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ACTIVITY_ICONS } from '../../components/activityIcons';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToastedAction } from '../../hooks/useAction';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useContact } from '../contacting/useContact';

const TYPES = ['call', 'meeting', 'email', 'note'] as const;

export const QuickLogBar = memo(function QuickLogBarView({
  leadId,
  onNote,
}: {
  leadId: string;
  onNote(): void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const log = useToastedAction(useContact().log);

  return (
    <Row gap="xs" style={styles.bar}>
      {TYPES.map(type => (
        <Touchable
          key={type}
          onPress={() => (type === 'note' ? onNote() : log.run(leadId, type))}
          style={[styles.button, { backgroundColor: colors.card, borderColor: colors.hairline }]}
        >
          <Icon icon={ACTIVITY_ICONS[type]} color="accent" />
          <Text variant="tag" maxFontSizeMultiplier={1.3} style={styles.label}>
            {t(`leadDetail.quickLog.${type}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: { alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    padding: space.xs,
    paddingTop: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { textAlign: 'center' },
});
