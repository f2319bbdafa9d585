import {parseArgs} from 'node:util';

import {CHANNEL_TYPES} from '@domain/channel';

import {runCommand} from './backend/run_command';
import {isBackendRunning} from './backend/start_backend';
import {getSeedLogins} from './seed/logins';
import {fetchCustomerDeliveries, postCustomerInput} from './stand_in/client';
import {SAMPLE_NAMES} from './stand_in/samples';

const OPTIONS = {
    workspace: {type: 'string', default: getSeedLogins().supervisor.address},
    channel: {type: 'string', default: 'whatsapp'},
    name: {type: 'string', default: 'Salma Idris'},
    phone: {type: 'string', default: '+966500000099'},
    sample: {type: 'string'},
    received: {type: 'boolean'},
    help: {type: 'boolean'},
} as const;

const USAGE = `Usage: npm run customer -- [options] [text]

  --workspace <address>  default: ${OPTIONS.workspace.default}
  --channel <type>       ${CHANNEL_TYPES.join(', ')}; default: ${OPTIONS.channel.default}
  --name <name>          default: ${OPTIONS.name.default}
  --phone <number>       identifies a WhatsApp customer; default: ${OPTIONS.phone.default}
  --sample <name>        attaches one of: ${SAMPLE_NAMES.join(', ')}
  --received             sends nothing; prints what the channel received for this customer, as JSON`;

runCommand(async () => {
    const {values, positionals} = parseArgs({options: OPTIONS, allowPositionals: true});
    const {workspace, channel, name, phone, sample} = values;
    if (values.help || !(values.received || sample || positionals.length > 0)) {
        console.log(USAGE);
        return values.help ? 0 : 1;
    }
    if (!(await isBackendRunning())) {
        throw new Error('The backend is not running. Start it with: npm run dev');
    }
    if (values.received) {
        console.log(JSON.stringify(await fetchCustomerDeliveries(workspace, {channel, name, phone}), null, 2));
    } else {
        await postCustomerInput(workspace, {channel, name, phone, sample, text: positionals.join(' ')});
        console.log(`Sent as ${name} on ${channel} to ${workspace}.`);
    }
    return 0;
});
