import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { FieldGroup } from '@/components/picker-field';
import { Section } from '@/components/section';
import { SegmentedSwitch } from '@/components/segmented-switch';
import { SelectField } from '@/components/select-field';
import type { PlainDate } from '@/domain/dates';
import { isAbsent } from '@/domain/rotation';
import { MemberAvatar } from '@/household/member-avatar';
import { useMemberName } from '@/household/use-member-name';
import { useMemberOptions } from '@/household/use-member-options';
import { useMembers } from '@/state/hooks/use-home';
import { useRows } from '@/state/hooks/use-rows';

import { type ChoreValues, isRotating, startRotationAt } from './chore-form';
import { RotationField } from './rotation-field';
import { useAssigneeSuggestion, useWorkloadSummary } from './use-workload';

const ASSIGNMENTS = ['single', 'rotating'] as const;
/** Options cannot have the value null. */
const UNASSIGNED = '';

type SuggestionBannerProps = {
  candidateIds: readonly string[];
  dueDate: PlainDate;
  selectedId: string | null | undefined;
  actionLabel: string;
  onAccept: (userId: string) => void;
};

/** Suggests the candidate with the fewest points, unless that is `selectedId`. */
function SuggestionBanner({
  candidateIds,
  dueDate,
  selectedId,
  actionLabel,
  onAccept,
}: SuggestionBannerProps): ReactElement | null {
  const summary = useWorkloadSummary();
  const suggestion = useAssigneeSuggestion(summary, candidateIds, dueDate);

  if (!suggestion || suggestion.userId === selectedId) return null;
  return (
    <Banner
      icon="scale-balance"
      message={suggestion.reason}
      action={{
        label: actionLabel,
        onPress: () => onAccept(suggestion.userId),
      }}
    />
  );
}

type AssignmentFieldsProps = {
  control: Control<ChoreValues>;
  /** Only a new chore gets a suggestion of who should start. */
  isNew: boolean;
};

export function AssignmentFields({
  control,
  isNew,
}: AssignmentFieldsProps): ReactElement {
  const { t } = useTranslation('chores');
  const { myId } = useMembers();
  const getMemberName = useMemberName();
  const memberOptions = useMemberOptions();
  const absences = useRows('absences');
  const [repeatRule, dueDate] = useWatch({
    control,
    name: ['repeatRule', 'dueDate'],
  });
  const { field: assignment } = useController({ control, name: 'assignment' });
  const { field: assignee } = useController({ control, name: 'assigneeId' });
  const { field: rotation, fieldState } = useController({
    control,
    name: 'rotation',
  });

  const hasRotation = isRotating({ assignment: assignment.value, repeatRule });
  const firstId = hasRotation ? rotation.value[0] : assignee.value;

  function setFirstAssignee(userId: string): void {
    assignee.onChange(userId);
    rotation.onChange(startRotationAt(rotation.value, userId));
  }

  return (
    <Section title={t('editor.who')}>
      {repeatRule !== 'none' && (
        <SegmentedSwitch
          label={t('editor.who')}
          options={ASSIGNMENTS.map((value) => ({
            value,
            label: t(`editor.${value}`),
          }))}
          value={assignment.value}
          onChange={assignment.onChange}
        />
      )}
      {hasRotation ? (
        <RotationField
          value={rotation.value}
          onChange={rotation.onChange}
          error={fieldState.error?.message}
        />
      ) : (
        <FieldGroup>
          <SelectField
            label={t('editor.assignee')}
            options={[
              ...memberOptions,
              {
                value: UNASSIGNED,
                label: getMemberName(null),
                leading: <MemberAvatar userId={null} />,
              },
            ]}
            value={assignee.value ?? UNASSIGNED}
            onChange={(value) =>
              assignee.onChange(value === UNASSIGNED ? null : value)
            }
          />
        </FieldGroup>
      )}
      {firstId && isAbsent(firstId, dueDate, absences) ? (
        <Banner
          tone="warning"
          icon="umbrella-beach-outline"
          message={
            firstId === myId
              ? t('editor.awayYou')
              : t('editor.awayOther', { name: getMemberName(firstId) })
          }
        />
      ) : null}
      {isNew && (
        <SuggestionBanner
          candidateIds={
            hasRotation
              ? rotation.value
              : memberOptions.map(({ value }) => value)
          }
          dueDate={dueDate}
          selectedId={firstId}
          actionLabel={
            hasRotation
              ? t('editor.startWithSuggested')
              : t('editor.assignSuggested')
          }
          onAccept={setFirstAssignee}
        />
      )}
    </Section>
  );
}
