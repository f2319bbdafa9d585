import {once} from 'node:events';
import {connect, createServer} from 'node:net';

import {LOOPBACK_HOST, PORTS} from '@dev/addresses';

/** Forwards one device's traffic to the emulators. `cut` refuses every connection; `stalled` never answers. */
export async function startEmulatorProxy(targetPorts = PORTS) {
    const sockets = new Set();
    let mode = 'open';
    let blockedPort = null;

    function trackSocket(socket) {
        sockets.add(socket);
        return socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    }

    function forwardSocket(socket, targetPort) {
        trackSocket(socket);
        if (mode === 'cut' || targetPort === blockedPort) {
            socket.destroy();
        } else if (mode === 'open') {
            const target = trackSocket(connect(targetPort, LOOPBACK_HOST));
            socket.pipe(target).pipe(socket);
        }
    }

    function setMode(newMode) {
        mode = newMode;
        sockets.forEach((socket) => socket.destroy());
    }

    /** Refuses one emulator's connections while the others stay reachable. Null lifts the block. */
    function blockService(name) {
        blockedPort = targetPorts[name] ?? null;
        sockets.forEach((socket) => socket.localPort === ports[name] && socket.destroy());
    }

    const servers = {};
    const ports = {};
    for (const name of ['auth', 'firestore', 'functions']) {
        const server = createServer((socket) => forwardSocket(socket, targetPorts[name])).listen(0, LOOPBACK_HOST);
        await once(server, 'listening');
        servers[name] = server;
        ports[name] = server.address().port;
    }

    /** Leaves Firestore waiting on a connection that never answers and raises no error. New connections work. */
    async function stallListeners() {
        setMode('stalled');
        await once(servers.firestore, 'connection');
        mode = 'open';
    }

    function stopProxy() {
        setMode('cut');
        Object.values(servers).forEach((server) => server.close());
    }

    return {ports, getMode: () => mode, setMode, blockService, stallListeners, stopProxy};
}
