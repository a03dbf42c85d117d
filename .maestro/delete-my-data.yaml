appId: app.browservideoeditor
name: Deleting my data empties the app
---
- runFlow: steps/import-clip.yaml
- tapOn: Back
- tapOn: Settings
- tapOn: Delete my data
- tapOn: Delete everything
- assertVisible: No projects yet. Import a clip to start.
- stopApp
- launchApp
- assertVisible: No projects yet. Import a clip to start.
