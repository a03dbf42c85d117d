# From a fresh install to the editor. docs/phone.md says how to make the clip.
appId: app.browservideoeditor
---
- addMedia:
    - ../../.cache/maestro-clip.mp4
- launchApp:
    clearState: true
    permissions:
      all: allow
- assertVisible: No projects yet. Import a clip to start.
- tapOn: Import
- tapOn: From gallery
# The system's picker.
- tapOn:
    text: Video.*
    index: 0
- tapOn: Add.*|Done
- extendedWaitUntil:
    visible: Export
    timeout: 60000
