import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '@/components/action-sheet';
import { OptionRow } from '@/components/option-row';
import { RowGroup } from '@/components/row-group';
import { useHomeActions, useHomes } from '@/state/hooks/use-homes';

export function HomeSwitcher({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { homes, selectedHomeId } = useHomes();
  const { selectHome, refreshHomes } = useHomeActions();

  // The user may have joined a home on another device.
  useEffect(() => {
    if (isVisible) void refreshHomes();
  }, [isVisible, refreshHomes]);

  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('homes.title')}
      onClose={onClose}
      actions={[
        {
          label: t('homes.create'),
          icon: 'plus',
          onPress: () => navigation.navigate('CreateHome'),
        },
        {
          label: t('homes.join'),
          icon: 'key-outline',
          onPress: () => navigation.navigate('JoinHome'),
        },
      ]}
    >
      <View role="radiogroup" aria-label={t('homes.title')}>
        <RowGroup>
          {homes.map(({ id, name }) => (
            <OptionRow
              key={id}
              option={{ value: id, label: name, icon: 'home-outline' }}
              isSelected={id === selectedHomeId}
              onSelect={() => {
                onClose();
                selectHome(id);
              }}
            />
          ))}
        </RowGroup>
      </View>
    </ActionSheet>
  );
}
