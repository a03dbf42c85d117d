appId: app.browservideoeditor
name: The yearly plan is bought in the sandbox
---
- launchApp:
    clearState: true
- tapOn: Settings
- tapOn: Upgrade to Pro
- tapOn: Yearly.*
- tapOn: Buy Pro
- assertVisible: Pro is unlocked.
- tapOn: Billing.*
- assertVisible: Renews on .*
