:root {
    color-scheme: light dark;
    --surface: light-dark(#ffffff, #181818);
    --backdrop: light-dark(#f4f4f4, #111111);
    --text: light-dark(#1f2228, #f2f2f2);
    --secondary-text: light-dark(#5c606b, #a3a5ab);
    --divider: light-dark(#dedede, #2f2f2f);
    --primary: light-dark(#1c58d9, #3d6fdc);
    --link: light-dark(#1c58d9, #81a3ef);
    --error: light-dark(#c43c40, #ff7373);
    --sent-bubble: light-dark(#d2def7, #273556);
    --received-bubble: light-dark(#ffffff, #2a2a2a);
}

* {
    box-sizing: border-box;
    margin: 0;
}

body {
    display: grid;
    grid-template-columns: 340px minmax(0, 1fr);
    height: 100dvh;
    background: var(--backdrop);
    color: var(--text);
    font:
        15px/1.4 system-ui,
        sans-serif;
}

aside,
#customer {
    display: flex;
    flex-direction: column;
    gap: 16px;
}

aside {
    padding: 24px;
    overflow-y: auto;
    background: var(--surface);
    border-inline-end: 1px solid var(--divider);
}

h1 {
    font-size: 20px;
}

h2 {
    min-height: 24px;
    font-size: 17px;
}

p,
label,
time,
summary {
    color: var(--secondary-text);
}

label {
    display: grid;
    gap: 4px;
    font-size: 13px;
}

input,
select,
button {
    min-width: 0;
    height: 44px;
    padding: 0 12px;
    border: 1px solid var(--divider);
    border-radius: 8px;
    background: var(--surface);
    color: var(--text);
    font: inherit;
    font-size: 15px;
}

button {
    flex: none;
    padding: 0 16px;
    border-radius: 22px;
    cursor: pointer;
}

button:active,
form[inert] {
    opacity: 0.6;
}

button[type='submit'] {
    border: 0;
    background: var(--primary);
    color: #ffffff;
    font-weight: 600;
}

a {
    color: var(--link);
}

main {
    display: flex;
    flex-direction: column;
    min-height: 0;
}

header {
    padding: 16px 24px;
    border-bottom: 1px solid var(--divider);
}

#thread {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 8px;
    padding: 24px;
    overflow-y: auto;
    list-style: none;
}

#thread:empty,
#thread:not(:empty) + #empty,
[role='alert']:empty {
    display: none;
}

#empty {
    margin: auto;
    padding: 24px;
    text-align: center;
}

#thread li {
    display: grid;
    gap: 4px;
    align-self: start;
    max-width: min(80%, 520px);
    padding: 8px 12px;
    border-radius: 12px;
    background: var(--received-bubble);
    overflow-wrap: anywhere;
    white-space: pre-wrap;
}

#thread .sent {
    align-self: end;
    background: var(--sent-bubble);
}

#thread img,
#thread video {
    width: 240px;
    max-width: 100%;
    aspect-ratio: 4 / 3;
    border-radius: 8px;
    object-fit: cover;
}

time,
summary,
pre,
strong {
    font-size: 12px;
}

time {
    justify-self: end;
}

summary {
    cursor: pointer;
}

pre {
    white-space: pre-wrap;
}

strong,
[role='alert'] {
    color: var(--error);
}

[role='alert'] {
    padding: 8px 24px;
}

#composer {
    display: grid;
    gap: 8px;
    padding: 12px 24px 20px;
    border-top: 1px solid var(--divider);
    background: var(--surface);
}

#composer div {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

#text {
    flex: 1;
    padding: 0 16px;
    border-radius: 22px;
}

@media (max-width: 720px) {
    body {
        display: block;
        height: auto;
    }

    main {
        height: 100dvh;
    }
}
