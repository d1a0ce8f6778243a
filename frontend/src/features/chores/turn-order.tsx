import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Chore } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { getChoreSchedule } from '@/domain/chore-schedule';
import { getDatePart, type WallClock } from '@/domain/dates';
import { type ChoreTurn, projectTurns } from '@/domain/rotation';
import { MemberAvatar } from '@/household/member-avatar';
import { useMemberName } from '@/household/use-member-name';
import { useFormatters } from '@/i18n/use-formatters';
import { useRows } from '@/state/hooks/use-rows';
import { useToday } from '@/state/hooks/use-today';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { useIsNarrow } from '@/theme/use-is-narrow';

const MIN_TURN_COUNT = 4;
const NAME_WIDTH = 64;
const CHEVRON_SIZE = 18;

function TurnStrip({ turns }: { turns: readonly ChoreTurn[] }): ReactElement {
  const { t } = useTranslation(['chores', 'common']);
  const { formatDate } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const getMemberName = useMemberName();
  const today = useToday();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const isDue = turns.some(({ dueAt }) => getDatePart(dueAt) <= today);
  const nextIndex = isDue ? 1 : 0;

  function describeDate(dueAt: WallClock, index: number): string {
    const date = formatDate(dueAt, 'short');
    if (index < nextIndex) return t('detail.now');
    return index === nextIndex ? t('detail.next', { date }) : date;
  }

  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.strip, isLargeText && styles.largeStrip]}
      >
        {turns.map(({ dueAt, assigneeId }, index) => {
          const name = getMemberName(assigneeId);
          const date = describeDate(dueAt, index);
          return (
            <Fragment key={dueAt}>
              {index > 0 && !isNarrow && (
                <View style={styles.chevron}>
                  <Icon name="chevron-right" size={CHEVRON_SIZE} />
                </View>
              )}
              <View
                accessible
                role="group"
                aria-label={t('common:field.labelWithValue', {
                  label: name,
                  value: date,
                })}
                style={styles.turn}
              >
                <View style={styles.avatar}>
                  <MemberAvatar
                    userId={assigneeId}
                    size="large"
                    hasRing={index === 0}
                  />
                </View>
                <AppText
                  variant="label"
                  numberOfLines={1}
                  style={{ maxWidth: NAME_WIDTH * fontScale }}
                >
                  {name}
                </AppText>
                <AppText variant="caption" align="center">
                  {date}
                </AppText>
              </View>
            </Fragment>
          );
        })}
      </ScrollView>
    </Card>
  );
}

/** The current and the projected turns of a pending chore. */
export function TurnOrder({ chore }: { chore: Chore }): ReactElement {
  const { t } = useTranslation(['chores', 'common']);
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const absences = useRows('absences');
  const schedule = getChoreSchedule(chore);
  const turnCount = Math.max(chore.rotation.length, MIN_TURN_COUNT);
  const turns = schedule
    ? projectTurns(chore, schedule, absences, { turnCount })
    : [];

  if (schedule && chore.rotation.length > 1) {
    return (
      <Section
        title={t('detail.whoseTurn')}
        action={{
          label: t('away.member'),
          onPress: () => navigation.navigate('Absences'),
        }}
      >
        <TurnStrip turns={turns} />
      </Section>
    );
  }

  const dates = turns
    .slice(1)
    .map(({ dueAt }) => formatDate(dueAt, 'short'))
    .join(t('common:list.separator'));
  return (
    <Section title={t('editor.who')}>
      <RowGroup>
        <ListRow
          title={
            chore.assigneeId === null
              ? t('detail.anyone')
              : getMemberName(chore.assigneeId)
          }
          subtitle={schedule && t('detail.upNext', { dates })}
          leading={<MemberAvatar userId={chore.assigneeId} />}
        />
      </RowGroup>
    </Section>
  );
}

const AVATAR_SLOT_HEIGHT = 58;
/** Four turns of this width fit the narrowest phone. */
const MIN_TURN_WIDTH = 68;

const useStyles = createStylesHook(({ spacing }) => ({
  card: { padding: 0, overflow: 'hidden' },
  strip: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  largeStrip: { gap: spacing.xl, paddingHorizontal: spacing.lg },
  turn: { minWidth: MIN_TURN_WIDTH, alignItems: 'center' },
  avatar: { height: AVATAR_SLOT_HEIGHT, justifyContent: 'center' },
  // The negative margin makes a chevron overlap its two turns and take no width.
  chevron: {
    height: AVATAR_SLOT_HEIGHT,
    justifyContent: 'center',
    marginHorizontal: -CHEVRON_SIZE / 2,
  },
}));
