pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} had seen ducks shake off a fuss.
      {they} gave one stiff flap.
      The jitters hung on.
      + A duck would use both wings.
    rich: |
      [young] {hero} had seen two ducks squabble once, and then shake all over and swim on.
      [else] {hero} had seen swimmers shake out their arms just before a race.
      It seemed to be a way of getting the jitters to let go.
      {they} gave one hand a single, stiff flap.
      The jitters just moved over to the other hand.
      + Apparently it could not be done halfway.
      + It needed a beginning, a middle and a proper end.
  steps:
    scene: { pose: wave, mood: calm }
    simple: |
      {hero} shook {their} hands, arms and shoulders.
      + Bits of the {feeling} flew off like drops.
      {they} slowed down until {they} {were} still.
      The jitters had turned to a soft tingle.
    rich: |
      {hero} made some room and shook {their} hands, as if flicking off water.
      [young] {their} arms joined in, and then {their} shoulders, like a wet dog after a bath.
      [else] {they} let it travel up {their} arms to {their} shoulders, small and loose.
      + {they} could almost see drops of the {feeling} flying off {their} fingertips.
      Then {they} slowed it down, and down some more, until {they} {were} still.
      {their} fingers tingled, like a snow globe with the last flakes coming down.
      + It was the first quiet thing {they} had felt in a while.
      {they} could see through the {feeling} now, to what came next.
  again:
    scene: { room: classroom, pose: wave, mood: happy }
    simple: |
      On picture day, {hero} felt stiff.
      {they} shook it out and went still.
      Click went the camera!
      + It caught a real smile.
    rich: |
      On picture day, {hero} could feel {their} face setting like glue.
      The line was moving, and there were only two people to go.
      {they} shook out {their} hands, arms and shoulders, then let it all settle.
      + The girl behind {them} watched for a second and started shaking too.
      + It spread down the line like a breeze through laundry.
      When the camera clicked, it caught someone who looked just like {hero}.
report:
  summaries:
    - "{hero} practiced shake it out: shaking the hands, arms and shoulders, slowing to stillness and noticing the tingle."
    - "The skill was shake it out, which gives jittery energy somewhere to go and then ends, on purpose, in stillness."
  questions:
    - "What does the tingle feel like when you stop shaking?"
    - "How could you do a tiny shake-out in class, and a big one at home?"
  tips:
    - "Shake together for ten seconds, slow down for five and then be still. The still part matters most."
    - "Try a shake-out at the door after school, and let {hero} say what is being shaken off."
