import QueryList from '../../common/components/QueryList';
import PeopleSkeleton from './PeopleSkeleton';
import PersonRow from './PersonRow';

/** A QueryList whose items are profiles, or have one as their `user`. */
export default function PeopleList(listProps) {
  return (
    <QueryList
      skeleton={<PeopleSkeleton />}
      renderItem={({ item }) => <PersonRow user={item.user ?? item} />}
      {...listProps}
    />
  );
}
