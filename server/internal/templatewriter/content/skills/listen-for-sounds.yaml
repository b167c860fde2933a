pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} knew how owls listen.
      {they} tried, but {they} kept wiggling.
      All {they} heard was the {feeling}.
      + Owls keep very still.
    rich: |
      {hero} had once been shown how an owl listens, in rings, from far to near.
      It was supposed to turn down the noise inside your head.
      {they} gave it about one second, while tugging at {their} sleeve.
      All {they} could hear was “{thought},” over and over.
      + It was like sitting right beside the speaker.
      + An owl, of course, would have started by keeping still.
  steps:
    scene: { pose: sit, mood: calm }
    simple: |
      {hero} kept still, looked down and listened.
      {they} heard a far truck, then a near creak.
      + The sounds came closer, like rings.
      Last came {their} own breath, slowing down.
    rich: |
      {hero} kept very still, lowered {their} eyes and listened as far as {they} could.
      Way out at the edge, a truck was grumbling up some hill.
      + Whoever was driving it had never heard about {trouble}.
      {they} reeled {their} hearing in, like a kite, and caught a small creak close by.
      Closest of all was {their} own breath, going in and out.
      + It got slower, as though it knew that someone was paying attention.
      [young] The {feeling} had been shouting, and now it used its indoor voice.
      [else] The {feeling} was still playing, but it was now one track among several.
  again:
    scene: { room: bedroom, pose: sit, mood: sleepy, prop: blanket }
    simple: |
      One night, {hero} could not sleep.
      {they} heard a far dog, then a near clock.
      Then {they} heard {their} own big yawn.
      + The dog went to sleep, too.
    rich: |
      A few nights later, {hero}’s head would not stop talking at bedtime.
      {they} lay still and sent {their} ears out past the end of the street.
      A dog was barking there, and nearer in, the fridge hummed.
      + Nearer still, the blanket made a tiny noise whenever {they} breathed.
      + {they} had never known that the night had so many layers.
      The closest sound of all turned out to be a yawn.
report:
  summaries:
    - "{hero} practiced listening for sounds: keeping still and finding one far away, one close by and then the sound of breathing."
    - "The skill was listening for sounds, from the farthest to the nearest, which turns down loud thoughts by giving attention somewhere else to go."
  questions:
    - "What is the farthest sound you can hear right now? What is the closest?"
    - "When is the inside of your head the noisiest?"
  tips:
    - "Open a window, stay quiet together for half a minute and then compare what each of you heard."
    - "At lights-out, ask {hero} to find a sound outside, a sound in the room and then the sound of one breath."
