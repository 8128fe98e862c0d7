appId: org.alpinetours.app
name: Rename, verify and delete an offline area
---
- runFlow: steps/download-area.yaml
- tapOn: { id: area-more }
- tapOn: { id: area-rename }
- eraseText
- inputText: Weekend
- pressKey: Enter
- assertVisible: "Weekend.*"
- tapOn: { id: area-more }
- tapOn: { id: area-verify }
- assertVisible: "Verified: .*"
- tapOn: { id: area-more }
- tapOn: { id: area-remove }
- tapOn: { id: confirm-yes }
- assertVisible: No maps on this device yet
