import plugins from 'expo/config-plugins.js';
import { insertAfter } from './insertAfter.js';

const DROP_OLD_LINK = `    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.data = null
`;

// A link that comes before the router is listening must be there when it asks for the first one.
const KEEP_NEW_LINK = `  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

`;

/** Android hands a reopened or rebuilt activity the link that first started it, which would wake a machine again. */
export default function withoutLinkReplay(config) {
    return plugins.withMainActivity(config, (mod) => {
        mod.modResults.contents = [
            ['import android.os.Bundle\n', 'import android.content.Intent\n'],
            ['class MainActivity : ReactActivity() {\n', KEEP_NEW_LINK],
            ['override fun onCreate(savedInstanceState: Bundle?) {\n', DROP_OLD_LINK],
        ].reduce((code, edit) => insertAfter(code, ...edit), mod.modResults.contents);
        return mod;
    });
}
