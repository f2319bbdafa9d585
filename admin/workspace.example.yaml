# Copy this file, edit it, and run: npm run admin -- apply-workspace workspace.yaml --project <id> --dry-run
# A field that ends in _env holds the name of an environment variable, never the secret itself.

workspace:
  name: Dar Home
  address: darhome.example.com
  plan: standard
  default_region: SA
  week_start_day: sunday

pbx:
  websocket_url: wss://pbx.darhome.example.com/ws
  sip_domain: pbx.darhome.example.com
  realm: darhome

staff:
  - name: Layla Haddad
    email: layla@darhome.example.com
    role: supervisor
    extension: 0201
    sip_password_env: SIP_PASSWORD_0201
  - name: عمر فاروق
    email: omar@darhome.example.com
    role: agent
    language: ar
    availability: online
  - name: Tariq Saeed
    email: tariq@darhome.example.com
    role: restricted

teams:
  - name: Support
    auto_assign: true
    members:
      - layla@darhome.example.com
      - omar@darhome.example.com

labels:
  - title: Returns
    color: '#d24b4e'

saved_replies:
  - shortcode: hello
    body: 'Hello {{contact.first_name}}, this is {{agent.first_name}}. How can I help?'
  - shortcode: شكرا
    body: شكراً لتواصلك معنا

macros:
  - name: Start a return
    actions:
      - {type: add_label, value: Returns}
      - {type: set_priority, value: high}
      - {type: send_reply, value: 'We have opened a return for you, {{contact.first_name}}.'}
      - {type: assign_team, value: Support}
      - {type: set_status, value: pending}

channels:
  - name: WhatsApp
    type: whatsapp
    external_id: 106540352242922001
    default_team: Support
    signing_secret_env: META_APP_SECRET
    access_token_env: WHATSAPP_ACCESS_TOKEN
    verify_token_env: META_VERIFY_TOKEN
  - name: Website
    type: webchat
    external_id: darhome-site
    signing_secret_env: WEBCHAT_SECRET
    outbound_url: https://darhome.example.com/chat/replies

templates:
  - name: order_update
    channel: WhatsApp
    language: en_US
    body: 'Hello {{1}}, your order {{2}} is on its way.'
