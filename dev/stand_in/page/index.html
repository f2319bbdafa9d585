<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Play the customer · Jawab</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="style.css" />
        <script type="module" src="main.js"></script>
    </head>
    <body>
        <aside>
            <h1>Play the customer</h1>
            <p>Write to a workspace on any channel, and see exactly what the channel receives in reply.</p>
            <form id="customer">
                <label
                    >Workspace address <input name="address" value="chat.darhome.example" spellcheck="false"
                /></label>
                <label
                    >Channel
                    <select name="channel">
                        <option value="whatsapp">WhatsApp</option>
                        <option value="messenger">Messenger</option>
                        <option value="instagram">Instagram</option>
                        <option value="webchat">Website chat</option>
                    </select></label
                >
                <label>Name <input name="name" value="Salma Idris" dir="auto" /></label>
                <label>WhatsApp number <input name="phone" type="tel" value="+966 50 000 0099" /></label>
            </form>
            <label
                >When a reply arrives, the channel
                <select id="outcome">
                    <option value="sent">accepts it</option>
                    <option value="refused">refuses it</option>
                    <option value="retryable">is rate limited</option>
                    <option value="unknown">gives no clear answer</option>
                </select></label
            >
        </aside>
        <main>
            <header><h2 id="channel-name" dir="auto"></h2></header>
            <ol id="thread" aria-label="Messages" aria-live="polite"></ol>
            <p id="empty">No messages yet. Write below, then answer from the Inbox in the app.</p>
            <p id="thread-error" role="alert"></p>
            <p id="action-error" role="alert"></p>
            <form id="composer">
                <div>
                    <button type="button" data-sample="cracked_lamp">Picture</button>
                    <button type="button" data-sample="voice_note">Voice note</button>
                    <button type="button" data-sample="quote">PDF</button>
                    <button type="button" id="choose-file">Your own file…</button>
                    <input id="file" type="file" hidden />
                </div>
                <div>
                    <input
                        id="text"
                        aria-label="Message"
                        placeholder="Write a message"
                        dir="auto"
                        autocomplete="off"
                        autofocus
                    />
                    <button type="submit">Send</button>
                </div>
            </form>
        </main>
    </body>
</html>
