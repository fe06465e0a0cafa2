import { useSession } from '@safety/client/react/session-hooks';
import type { User } from '@safety/core/accounts/records';
import { compareNames, createNameMatcher, toSearchKey } from '@safety/core/names';
import { FlashList } from '@shopify/flash-list';
import { compact, difference, union } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckboxRow } from '../ui/choice-rows';
import { useTranslate } from '../ui/locale';
import { EmptyState } from '../ui/states';
import { SearchField } from '../ui/text-field';
import { SPACING } from '../ui/theme';
import { messages } from './messages';

interface MemberPickerProps {
  members: User[];
  value: string[];
  onChange: (userIds: string[]) => void;
}

export function MemberPicker({ members, value, onChange }: MemberPickerProps): ReactNode {
  const t = useTranslate();
  const { view } = useSession();
  const [query, setQuery] = useState('');
  const options = useMemo(
    () =>
      members
        .map(({ id, displayName, teamIds }) => {
          const teamNames = compact(teamIds.map((teamId) => view.get('team', teamId)?.name)).join(' · ');
          return { id, displayName, teamNames, searchKey: toSearchKey(`${displayName} ${teamNames}`) };
        })
        .sort((first, second) => compareNames(first.displayName, second.displayName)),
    [members, view],
  );
  if (options.length === 0)
    return <EmptyState icon={Users} title={t(messages.noMembers)} message={t(messages.noMembersHint)} />;

  const matchesQuery = createNameMatcher(query);
  const matches = options.filter(({ searchKey }) => matchesQuery(searchKey));
  const matchingIds = matches.map(({ id }) => id);
  const selectedIds = new Set(value);
  const setSelected = (userIds: string[], isSelected: boolean): void =>
    onChange(isSelected ? union(value, userIds) : difference(value, userIds));
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t(messages.searchMembers)} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matches}
        extraData={value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<EmptyState icon={SearchX} title={t(messages.noMatches)} />}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          matches.length > 1 ? (
            <CheckboxRow
              title={t(messages.selectAll, { count: matches.length })}
              isChecked={matchingIds.every((id) => selectedIds.has(id))}
              onChange={(isChecked) => setSelected(matchingIds, isChecked)}
            />
          ) : null
        }
        renderItem={({ item }) => (
          <CheckboxRow
            title={item.displayName}
            subtitle={item.teamNames}
            isChecked={selectedIds.has(item.id)}
            onChange={(isChecked) => setSelected([item.id], isChecked)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg },
  header: { marginBottom: SPACING.sm },
});
