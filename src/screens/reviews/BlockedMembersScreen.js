import { useTranslation } from 'react-i18next';
import { useUnblockMemberMutation } from '../../api/blocks';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import { CardListItem } from '../../components/Card';
import Screen from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/scrollViews';
import ListRow from '../../components/ListRow';
import MemberGate from '../../components/MemberGate';
import QueryView from '../../components/states/QueryView';
import { getAuthorName } from '../../components/reviews/authorName';
import { useBlockedMembers } from '../../hooks/useBlockedMembers';

function BlockedMemberRow({ member }) {
  const { t } = useTranslation();
  const [unblockMember, { isLoading }] = useUnblockMemberMutation();
  const name = getAuthorName(member, t);
  return (
    <ListRow
      leading={<Avatar name={name} path={member.avatar_url} />}
      title={name}
      trailing={
        <Button
          compact
          kind="tonal"
          label={t('blocks.unblock')}
          name={`${t('blocks.unblock')}: ${name}`}
          busy={isLoading}
          onPress={() => unblockMember(member.id)}
        />
      }
    />
  );
}

export default function BlockedMembersScreen() {
  const { t } = useTranslation();
  const query = useBlockedMembers();
  return (
    <Screen title={t('blocks.title')}>
      <MemberGate>
        <QueryView
          query={query}
          isEmpty={({ items }) => items.length === 0}
          empty={{ title: t('blocks.empty'), hint: t('blocks.emptyHint') }}
        >
          {({ items }) => (
            <ScreenList
              data={items}
              onRefresh={query.refetch}
              renderItem={({ item, index }) => (
                <CardListItem index={index} count={items.length}>
                  <BlockedMemberRow member={item} />
                </CardListItem>
              )}
            />
          )}
        </QueryView>
      </MemberGate>
    </Screen>
  );
}
