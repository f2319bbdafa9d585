import {renderThread} from './thread.js';

const POLL_INTERVAL_MS = 1000;

const getElement = (id) => document.getElementById(id);
const receiptsByClientId = new Map();
let workspaceId = null;

async function fetchOrThrow(url, method = 'GET', body = undefined) {
    const init = {method, headers: {'content-type': 'application/json'}, body: JSON.stringify(body)};
    const response = await fetch(url, init);
    if (!response.ok) {
        throw new Error(await response.text());
    }
    return response;
}

function getCustomer() {
    const {address, ...fields} = Object.fromEntries(new FormData(getElement('customer')));
    return {url: `/customer/${encodeURIComponent(address || ' ')}`, fields};
}

/** A reply is delivered while this page is open, and read while it is visible. */
async function sendReceipts({url, fields}, deliveries) {
    const delivery = document.hidden ? 'delivered' : 'read';
    for (const {message} of deliveries.filter(({result}) => result.outcome === 'sent')) {
        if (![delivery, 'read'].includes(receiptsByClientId.get(message.client_id))) {
            await fetchOrThrow(`${url}/receipts`, 'POST', {...fields, client_id: message.client_id, delivery});
            receiptsByClientId.set(message.client_id, delivery);
        }
    }
}

async function refreshThread() {
    const customer = getCustomer();
    const thread = await (await fetchOrThrow(`${customer.url}/thread?${new URLSearchParams(customer.fields)}`)).json();
    if (workspaceId !== thread.workspace_id) {
        workspaceId = thread.workspace_id;
        getElement('outcome').value = (await (await fetchOrThrow(`/channel-behavior/${workspaceId}`)).json()).outcome;
    }
    getElement('channel-name').textContent = thread.channel_name;
    renderThread(getElement('thread'), thread);
    await sendReceipts(customer, thread.deliveries);
}

/** Runs `action` and shows its error, if any, in the element with `errorElementId`. */
async function reportFailure(errorElementId, action) {
    try {
        await action();
        getElement(errorElementId).textContent = '';
    } catch (error) {
        getElement(errorElementId).textContent = error.message;
    }
}

async function pollThread() {
    await reportFailure('thread-error', refreshThread);
    setTimeout(pollThread, POLL_INTERVAL_MS);
}

async function sendMessage(content) {
    const {url, fields} = getCustomer();
    const textInput = getElement('text');
    getElement('composer').inert = true;
    await reportFailure('action-error', async () => {
        await fetchOrThrow(`${url}/messages`, 'POST', {...fields, text: textInput.value, ...content});
        textInput.value = '';
        await refreshThread();
    });
    getElement('composer').inert = false;
    textInput.focus();
}

function sendFile(file) {
    const reader = new FileReader();
    reader.addEventListener('load', () => {
        const base64 = reader.result.split(',').at(-1);
        sendMessage({file: {file_name: file.name, mime: file.type || 'application/octet-stream', base64}});
    });
    reader.readAsDataURL(file);
}

getElement('composer').addEventListener('submit', (event) => {
    event.preventDefault();
    sendMessage({});
});
for (const button of document.querySelectorAll('[data-sample]')) {
    button.addEventListener('click', () => sendMessage({sample: button.dataset.sample}));
}
getElement('choose-file').addEventListener('click', () => getElement('file').click());
getElement('file').addEventListener('change', ({target}) => {
    sendFile(target.files[0]);
    target.value = '';
});
getElement('outcome').addEventListener('change', ({target}) => {
    reportFailure('action-error', () =>
        fetchOrThrow(`/channel-behavior/${workspaceId}`, 'PUT', {outcome: target.value}),
    );
});

pollThread();
