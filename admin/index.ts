import {runCommandLine} from './run_command_line';

void runCommandLine(process.argv.slice(2), process.env).then(({exitCode, output}) => {
    const stream = exitCode === 0 ? process.stdout : process.stderr;
    stream.write(`${output}\n`);
    process.exitCode = exitCode;
});
