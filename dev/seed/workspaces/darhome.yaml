workspace:
  name: Dar Home
  address: chat.darhome.example
  plan: standard
  default_region: SA
  week_start_day: sunday

pbx:
  websocket_url: wss://pbx.darhome.example/ws
  sip_domain: pbx.darhome.example
  realm: darhome

staff:
  - name: Layla Haddad
    email: layla@darhome.example
    role: supervisor
    availability: online
    extension: 201
    sip_password_env: SEED_SECRET
  - name: Omar Farouk
    email: omar@darhome.example
    role: agent
    availability: online
    extension: 202
    sip_password_env: SEED_SECRET
  - name: Huda Zayed
    email: huda@darhome.example
    role: agent
    availability: online
    extension: 203
    sip_password_env: SEED_SECRET
    language: ar
  - name: Karim Mansour
    email: karim@darhome.example
    role: agent
    availability: busy
    extension: 204
    sip_password_env: SEED_SECRET
  - name: Reem Adel
    email: reem@darhome.example
    role: agent
    availability: online
    extension: 205
    sip_password_env: SEED_SECRET
  - name: James Walker
    email: james@darhome.example
    role: agent
    availability: offline
  - name: Fatima Nasser
    email: fatima@darhome.example
    role: agent
    availability: offline
    extension: 207
    sip_password_env: SEED_SECRET
  - name: Tariq Saeed
    email: tariq@darhome.example
    role: restricted
    availability: online
    extension: 310
    sip_password_env: SEED_SECRET
  - name: Samir Aziz
    email: samir@darhome.example
    role: agent
    availability: offline

teams:
  - name: Support
    auto_assign: true
    members:
      - layla@darhome.example
      - omar@darhome.example
      - huda@darhome.example
      - reem@darhome.example
      - fatima@darhome.example
  - name: Sales
    auto_assign: false
    members:
      - karim@darhome.example
      - james@darhome.example
  - name: Warehouse
    auto_assign: false
    members:
      - tariq@darhome.example

labels:
  - {title: Returns, color: '#d24b4e'}
  - {title: VIP, color: '#8b5cf6'}
  - {title: Sales lead, color: '#3db887'}
  - {title: Riyadh showroom, color: '#14b8b8'}
  - {title: Delivery, color: '#e08600'}
  - {title: Billing, color: '#1c58d9'}
  - {title: ضمان, color: '#d6336c'}

saved_replies:
  - shortcode: replace
    body: 'Sorry about that, {{contact.first_name}}. A replacement ships today.'
  - shortcode: refund
    body: Your refund reaches your card in 3–5 working days.
  - shortcode: shipping
    body: Delivery takes 2 working days in Riyadh and up to 5 elsewhere. It is free above SAR 1,000.
  - shortcode: hello
    body: 'Hello {{contact.first_name}}, this is {{agent.first_name}} from Dar Home. How can I help?'
  - shortcode: hours
    body: The showroom is open from 10:00 to 22:00, and from 16:00 on Fridays.
  - shortcode: warranty
    body: Frames have a five-year warranty, and fabrics two years. Please send your order number and a photo.
  - shortcode: مرحبا
    body: 'أهلًا {{contact.first_name}}، شكرًا لتواصلك مع دار هوم. كيف أقدر أخدمك؟'
  - shortcode: توصيل
    body: التوصيل خلال يومي عمل داخل الرياض، وحتى خمسة أيام لباقي المدن.
  - shortcode: شكرا
    body: شكرًا لاختيارك دار هوم، ونسعد بخدمتك دائمًا.

macros:
  - name: Start a return
    actions:
      - {type: add_label, value: Returns}
      - {type: set_priority, value: high}
      - {type: send_reply, value: 'We have opened a return for you, {{contact.first_name}}. The courier will call you.'}
      - {type: set_status, value: pending}
  - name: Hand over to Sales
    actions:
      - {type: add_label, value: Sales lead}
      - {type: assign_team, value: Sales}
  - name: Thank and resolve
    actions:
      - {type: send_reply, value: 'Thank you for choosing Dar Home, {{contact.first_name}}!'}
      - {type: set_status, value: resolved}

channels:
  - name: Dar Home on WhatsApp
    type: whatsapp
    external_id: 100000000000001
    signing_secret_env: SEED_SECRET
    access_token_env: SEED_SECRET
    verify_token_env: SEED_SECRET
  - name: Dar Home on Messenger
    type: messenger
    external_id: 100000000000002
    signing_secret_env: SEED_SECRET
    access_token_env: SEED_SECRET
    verify_token_env: SEED_SECRET
  - name: Dar Home on Instagram
    type: instagram
    external_id: 100000000000003
    signing_secret_env: SEED_SECRET
    access_token_env: SEED_SECRET
    verify_token_env: SEED_SECRET
  - name: Dar Home website
    type: webchat
    external_id: darhome-site
    signing_secret_env: SEED_SECRET
    outbound_url: https://www.darhome.example/chat/replies

templates:
  - name: order_update
    channel: Dar Home on WhatsApp
    language: en_US
    body: 'Hello {{1}}, your order {{2}} is on its way. Reply here if you need to change the delivery time.'
  - name: follow_up
    channel: Dar Home on WhatsApp
    language: en_US
    body: 'Hello {{1}}, we have news about your request. Is now a good time to continue?'
  - name: delivery_date
    channel: Dar Home on WhatsApp
    language: ar
    body: 'مرحبًا {{1}}، موعد توصيل طلبك هو {{2}}. هل يناسبك الموعد؟'
