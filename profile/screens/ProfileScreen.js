import { useUserId } from '../../auth/hooks/useSession';
import GuestProfile from '../components/GuestProfile';
import MemberProfile from '../components/MemberProfile';

export default function ProfileScreen() {
  return useUserId() ? <MemberProfile /> : <GuestProfile />;
}
