import { PermissionNotice } from '@/components/domain/status/PermissionNotice';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { selectBluetoothAccess } from '@/store/wearables/heartRateSlice';

/** Says why Bluetooth cannot be used. It renders nothing while it can. */
export function BluetoothNotice() {
  switch (useAppSelector(selectBluetoothAccess)) {
    case 'denied':
      return <PermissionNotice message="Tercet isn’t allowed to use Bluetooth." />;
    case 'off':
      return (
        <Notice icon="bluetooth" message="Bluetooth is off. Turn it on to reach your sensor." />
      );
    case 'unavailable':
      return <Notice icon="bluetooth" message="This phone can’t connect to Bluetooth sensors." />;
    default:
      return null;
  }
}
