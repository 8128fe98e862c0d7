# Needs a server with a large region, such as the one of scripts/importWideRegion.js.
appId: org.alpinetours.app
name: "Acceptance 11: an area over 500 MB is refused"
tags: [large-region]
---
- runFlow: steps/download-area.yaml
- openLink: alpinetours://?lon=11.5&lat=47&zoom=7
- tapOn: { id: tab-Offline }
- tapOn: { id: offline-add }
- extendedWaitUntil: { visible: "About .*", timeout: 20000 }
- tapOn: { id: picker-download }
- assertVisible: "An area is limited to 500.MB.*"
