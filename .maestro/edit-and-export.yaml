appId: app.browservideoeditor
name: A guest trims a clip and exports it, and the project survives a restart
---
- runFlow: steps/import-clip.yaml
- repeat:
    times: 30
    commands:
      - tapOn: Next frame
- tapOn: Split at playhead
- tapOn: Export
- tapOn: 1080p
- tapOn: Start export
- extendedWaitUntil:
    visible: Saved to your gallery
    timeout: 120000
- takeScreenshot: test-results/exported
- stopApp
- launchApp
- assertNotVisible: No projects yet. Import a clip to start.
- assertVisible: Options for .*
