import ReportPlaceScreen from '../../places/screens/ReportPlaceScreen';
import OurImpactScreen from '../../profile/screens/OurImpactScreen';
import ChangeVoteScreen from '../../social/screens/ChangeVoteScreen';
import HowVotingWorksScreen from '../../social/screens/HowVotingWorksScreen';
import OwnVotesScreen from '../../social/screens/OwnVotesScreen';
import VotingQueueScreen from '../../social/screens/VotingQueueScreen';

export const votingRoutes = [
  { name: 'HowVotingWorks', component: HowVotingWorksScreen },
  { name: 'OurImpact', component: OurImpactScreen },
  { name: 'VotingQueue', component: VotingQueueScreen, access: 'member' },
  { name: 'OwnVotes', component: OwnVotesScreen, access: 'member' },
  { name: 'ChangeVote', component: ChangeVoteScreen, access: 'member' },
  { name: 'ReportPlace', component: ReportPlaceScreen, access: 'member', isModal: true },
];
