ages: young
title: "And Now the Weather, With {hero}"
before_skill:
  - length: short
    scene: { pose: stand, mood: worried, prop: umbrella }
    simple: |
      {premise}
      Outside, the sun shone.
      Inside {hero}, clouds of {feeling} rolled in.
      + They were low and dark.
    rich: |
      {premise}
      Outside, the sky was blue from one end to the other.
      But {hero} had weather on the inside too, and it did not match.
      Clouds of {feeling} had rolled in, just under {their} ribs.
      + They were the low, dark kind that make the birds go quiet.
      A cold little wind was going around and around {their} tummy.
  - length: medium
    scene: { room: living_room, pose: hold, mood: calm, prop: map }
    simple: |
      {hero} liked to do weather shows.
      [interest] “Sunny, and great for {interest}!” {they} would say.
      [else] {they} had a map and a spoon to talk in.
      {they} had only ever done sun.
      + {they} had no cloud stickers.
    rich: |
      {hero} knew about weather, because {they} liked to put on weather shows.
      {they} had a map, and a big spoon to talk into.
      [interest] On most days {they} said, “Sunny, and a fine day for {interest}!”
      [else] On most days {they} said, “Sunny, and a fine day for a picnic!”
      People always smiled when {they} said that.
      + They would say, “That’s what we like to hear,” and go on with their jobs.
      {they} had never once done a show with a cloud in it.
  - length: long
    scene: { room: living_room, pose: sit, mood: frustrated, prop: crayons }
    simple: |
      {hero} drew a sun and stuck it on.
      {they} blew hard at the clouds.
      But clouds do not take orders.
      + The sun fell off {their} shirt.
    rich: |
      So {hero} drew a big yellow sun and taped it to {their} shirt.
      + It had twelve rays and a smile that went from edge to edge.
      “Clear up, right now,” {they} told the clouds.
      {they} tried to blow them away, but it is hard to blow on your own insides.
      + All that {they} got from it was dizzy, and a little bit damp on the chin.
      The clouds stayed where they were, and the paper sun slid off.
  - length: medium
    scene: { room: playground, pose: walk, mood: worried }
    simple: |
      Fog crept in next.
      In the fog, {hero} thought, “{thought}.”
      {they} could not see past that.
      + Fog makes things look big.
    rich: |
      Next came the fog, which crept up into {hero}’s head.
      A thought loomed out of it, and the thought was, “{thought}.”
      In fog, a bush can look like a bear, and there is no way to tell.
      + {they} could not see around it or over it, so it seemed to be true.
      All around {them}, people went by in short sleeves.
      + Not one of them knew that they were passing so close to a storm.
  - length: short
    scene: { pose: stand, mood: sad }
    simple: |
      “How’s your day?” asked {adult.with_role}.
      “Sunny!” said {hero}, too loudly.
      Boom went {their} inside thunder.
      + A drop ran down {their} nose.
    rich: |
      {adult.with_role} came by and asked how the day was going.
      “Sunny, sunny, sunny!” said {hero}, much too loudly.
      {they} had hoped that saying it would make it true.
      Instead, thunder went boom in {their} chest, and one drop ran down {their} nose.
      + It hung there at the tip, where anyone at all could see it.
      “Hm, I think I’ll stay close by,” said {adult}.
after_skill:
  - length: short
    scene: { pose: wave, mood: determined, prop: umbrella }
    simple: |
      “Here’s my real weather,” {hero} told {adult}.
      “Lots of {feeling}, with wind.
      Next, I will {step}.”
      + “Thank you for telling me,” said {adult}.
    rich: |
      Weather people don’t make the weather, {hero} thought, they just tell it.
      So {they} held up one fist to talk into and faced {adult}.
      “This just in, there is heavy {feeling} all over me.”
      “It blew in from {trouble}, and my plan is to {step}.”
      + It was the first cloudy report {they} had ever given to anyone.
      “Thank you, now I know to bring my big umbrella,” said {adult}.
  - length: medium
    scene: { pose: sit, mood: calm, prop: umbrella }
    simple: |
      “Can you help with the storm?” asked {hero}.
      “Yes, and you won’t be out in it alone.”
      {adult} held up a pretend umbrella.
      + It was big enough for two.
    rich: |
      “Can you make the clouds go away?” asked {hero}.
      + It was worth asking, since grown-ups can do a lot of things.
      “Not the clouds, but I can help with what brought them,” said {adult}.
      “And you don’t have to stand out in the rain by yourself.”
      {adult} shook out a pretend umbrella and held it over them both.
      + They stayed under it for a while and listened to the pretend drips.
  - length: short
    scene: { pose: stand, mood: calm }
    simple: |
      {outcome}
      {hero} checked {their} inside sky.
      It had one patch of blue.
      + The patch was as big as a sock.
    rich: |
      {outcome}
      After that, {hero} held still and checked {their} inside sky.
      There were still some clouds, but they had started to move along.
      The wind in {their} tummy had slowed to a breeze.
      + Everything in there smelled fresh, the way a street does after it rains.
      Off to one side was a patch of blue, about the size of a sock.
  - length: long
    scene: { room: living_room, pose: hold, mood: happy, prop: crayons }
    simple: |
      {hero} made new things for {their} map.
      {they} drew fog, hail and a rain cloud.
      The gray crayon got used at last.
      + It still had its point.
    rich: |
      Back at home, {hero} made some new pieces for the weather map.
      {they} cut out fog, hail, drizzle and a fat cloud with a zigzag.
      + It took three tries to get the zigzag sharp enough.
      The gray crayon had never been used, so it still had its point.
      + {they} even made a sun with rain falling on it, for the mixed-up days.
      When {they} {were} done, the map looked a lot more like a real one.
  - length: long
    scene: { pose: wave, mood: happy }
    simple: |
      After that, {adult} asked for the weather a lot.
      One day, {hero} asked back.
      “A bit foggy,” said {adult}.
      + So {hero} shared the umbrella.
    rich: |
      From then on, {adult} would ask for the weather, and {hero} would tell it.
      Some days it was bright, and some days it was cats and dogs.
      + Now and then it was both, with a chance of a rainbow.
      One morning {they} held out {their} fist and asked, “And how is it where you are?”
      + It took {adult} a moment, because people did not often ask.
      “A bit foggy, thank you, but I think it may lift by lunch.”
report:
  summaries:
    - "In today’s made-up story about {trouble}, the {feeling} was like weather inside {hero}. Saying “sunny” did not make it so, and {hero} gave a trusted adult the real report."
    - "We read a made-up story about {trouble}, in which {hero} gave a weather report on {their} own feelings, chose one thing to do next and found that the clouds could move."
  questions:
    - "What happened when {hero} said “sunny” on a cloudy day?"
    - "What is your inside weather right now? Would you like to hear mine?"
