import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Field } from './Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

const SEARCH_FROM_OPTIONS = 12;

export const PickerSheet = <Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: Props<Value> & { onClose: () => void }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isLong = options.length >= SEARCH_FROM_OPTIONS;
  const wanted = search.trim().toLowerCase();

  const renderOption = (option: Option<Value>) => (
    <ListRow
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      detail={option.detail}
      trailing={option.value === value ? <Icon name="check" /> : null}
      onPress={() => {
        onClose();
        return onChange(option.value);
      }}
    />
  );

  return (
    <Sheet title={label} onClose={onClose} isScrolling={!isLong}>
      {isLong ? (
        <>
          <Field label={t('common.search')} value={search} onChangeText={setSearch} autoCorrect={false} />
          <FlatList
            data={options.filter((option) => `${option.label} ${option.detail ?? ''}`.toLowerCase().includes(wanted))}
            keyExtractor={(option) => option.value}
            renderItem={({ item }) => renderOption(item)}
            initialNumToRender={SEARCH_FROM_OPTIONS}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <AppText variant="hint" isCentered>
                {t('common.noMatches')}
              </AppText>
            }
          />
        </>
      ) : (
        options.map(renderOption)
      )}
    </Sheet>
  );
};

/** A row that shows the present choice and opens the list. */
export const Picker = <Value extends string>(props: Props<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = props.options.find((option) => option.value === props.value);
  return (
    <>
      <ListRow
        title={props.label}
        detail={chosen?.label}
        onPress={() => setIsOpen(true)}
        trailing={<Icon name="chevron-down" />}
      />
      {isOpen && <PickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({ list: { gap: space.sm } });
