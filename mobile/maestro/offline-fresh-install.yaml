appId: org.alpinetours.app
name: "Acceptance 1: a fresh install with no network"
tags: [airplane-mode]
onFlowComplete:
  - setAirplaneMode: disabled
---
- setAirplaneMode: enabled
- launchApp:
    clearState: true
- extendedWaitUntil: { visible: Not downloaded, timeout: 15000 }
- takeScreenshot: offline-fresh-install
