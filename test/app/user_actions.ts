import {fireEvent, screen} from '@testing-library/react-native';

import {createLogin, PASSWORD} from '../factories/login';
import {createDevice} from './device';

export async function pressByRole(role, name) {
    fireEvent.press(await screen.findByRole(role, {name}));
}

export function pressButton(name) {
    return pressByRole('button', name);
}

export function openTab(label) {
    return pressByRole('tab', new RegExp(`^${label}`));
}

export async function typeIntoField(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn({address, email, password = PASSWORD}) {
    await typeIntoField('Workspace address', address);
    await typeIntoField('Email', email);
    await typeIntoField('Password', password);
    await pressButton('Sign in');
}

/** Creates a login for `agent`, and signs in with it on a new device. Resolves to the device, showing the Inbox. */
export async function launchSignedIn(workspace, agent, serviceOverrides = {}) {
    await createLogin(agent);
    const device = await createDevice(serviceOverrides);
    device.launchApp();
    await submitSignIn({address: workspace.address, email: agent.email});
    await screen.findByRole('tab', {name: 'Inbox'});
    return device;
}
