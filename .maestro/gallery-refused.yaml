appId: app.browservideoeditor
name: A refused gallery shows the reason and Open Settings
# From Android 13 the system's picker needs no permission, so there is nothing to refuse.
tags:
  - needs-permission
---
- launchApp:
    clearState: true
    permissions:
      all: deny
- tapOn: Import
- tapOn: From gallery
- assertVisible: The app needs access to your photos and videos.*
- assertVisible: Open Settings
