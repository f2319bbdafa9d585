workspace:
  name: Sidra Flowers
  address: chat.sidra.example
  plan: standard
  default_region: AE
  week_start_day: monday

staff:
  - name: Nadia Rahman
    email: nadia@sidra.example
    role: supervisor
    availability: online

channels:
  - name: Sidra Flowers on WhatsApp
    type: whatsapp
    external_id: 200000000000001
    signing_secret_env: SEED_SECRET
    access_token_env: SEED_SECRET
    verify_token_env: SEED_SECRET
  - name: Sidra Flowers on Messenger
    type: messenger
    external_id: 200000000000002
    signing_secret_env: SEED_SECRET
    access_token_env: SEED_SECRET
    verify_token_env: SEED_SECRET
  - name: Sidra Flowers on Instagram
    type: instagram
    external_id: 200000000000003
    signing_secret_env: SEED_SECRET
    access_token_env: SEED_SECRET
    verify_token_env: SEED_SECRET
  - name: Sidra Flowers website
    type: webchat
    external_id: sidra-site
    signing_secret_env: SEED_SECRET
    outbound_url: https://www.sidra.example/chat/replies
