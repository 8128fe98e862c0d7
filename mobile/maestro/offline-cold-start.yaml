appId: org.alpinetours.app
name: A downloaded area draws after a cold start in airplane mode
tags: [airplane-mode]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: steps/download-area.yaml
- setAirplaneMode: enabled
- stopApp
- openLink: alpinetours://?lon=11.399&lat=47.0725&zoom=16
- tapOn: { id: map-style-winter }
- extendedWaitUntil: { visible: ".*no slope shading.*", timeout: 15000 }
- takeScreenshot: offline-other-season
- tapOn: { id: map-style-summer }
- assertNotVisible: { id: fallback-missing }
- takeScreenshot: offline-enlarged
- openLink: alpinetours://?lon=11.31&lat=47.01&zoom=15
- assertVisible: Not downloaded
- tapOn: { id: fallback-way-out }
- takeScreenshot: offline-overview
