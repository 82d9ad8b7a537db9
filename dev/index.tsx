import { registerRootComponent } from 'expo';
import { App } from '../src/ui/App';
import { PanelSections } from './PanelSections';
import { createBrowserPlatform } from './platform';
import { DevShell } from './shell/DevShell';

const platform = createBrowserPlatform();

registerRootComponent(() => (
  <DevShell sections={<PanelSections />}>
    <App platform={platform} />
  </DevShell>
));
