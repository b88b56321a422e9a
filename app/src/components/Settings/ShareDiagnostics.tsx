import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { useServices } from '../../providers/services';
import { Button } from '../Common/Button';

export function ShareDiagnostics({ look }: { look: 'quiet' | 'plain' }) {
    const { log, device, reportFailure } = useServices();
    async function share() {
        const heading = `Hachure ${version} on ${Platform.OS} ${Platform.Version}`;
        await device.shareText(`${heading}\n\n${(await log.read()) || 'No errors are logged.'}`);
    }
    return <Button look={look} label="Share diagnostics" onPress={() => reportFailure(share())} />;
}
