young:
  titles: ["{hero} and the Tour With No Words", "Hello, Danylo", "{hero} Shows the Best Thing"]
  slots: { adult: Ms. Fontaine, feeling: worry, trouble: the new boy, thought: I’m no good at helping, step: show just one good thing }
  recap:
    premise: "{hero} was the helper for Danylo, who spoke no English yet."
    outcome: "{hero} showed Danylo the class rabbit, and no words were needed."
    role: "{their} teacher"
    slots: { trouble: helping Danylo }
  problem:
    scene: { room: classroom, pose: wave, mood: happy }
    simple: |
      “This is Danylo,” said {hero}’s teacher, {adult}.
      Danylo was new, and spoke no English yet.
      {hero} got to be his helper.
      + {they} had so much to tell him!
    rich: |
      A new boy stood at the door, holding his backpack in front of him.
      “This is Danylo, and he is just starting to learn English,” said {adult}.
      {hero} was picked to be his buddy, and got a badge that said so.
      + {they} had been waiting all year for a job with a badge.
      {they} knew all there was to know about Room Four.
      {they} planned to tell him the whole thing before snack.
  setback:
    scene: { room: classroom, pose: stand, mood: surprised, prop: backpack }
    simple: |
      {hero} told him all the rules, very fast.
      Then {they} said them again, very loud.
      Danylo hid in the coats.
      + Just his shoes stuck out.
    rich: |
      {hero} told him about the hooks, the glue and the rule about the sink.
      Danylo did not answer, so {they} said it all again, much louder.
      Then {they} took his sleeve, to tow him to the bathroom.
      + Five other children came along to help, all talking.
      Danylo pulled his sleeve back and went in among the coats.
      Soon there was nothing left of him but shoes.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s heart sank down low.
      “{thought},” {they} thought.
      + {they} had used up all {their} words.
    rich: |
      {hero}’s heart sank, and the badge felt heavy on {their} shirt.
      {they} had been a buddy for ten minutes and had already lost him.
      “{thought},” {they} thought.
      + {they} had used all {their} best words, some of them twice.
      The room did sound very loud, now that {they} listened to it.
      + It must be even louder if none of the noise meant anything.
  attempt:
    scene: { room: classroom, pose: hold, mood: calm, prop: bunny }
    simple: |
      {hero} thought of a thing with no words.
      {they} gave Danylo a leaf and pointed.
      There sat the class rabbit.
      + Slowly, the coats moved.
    rich: |
      {hero} thought of someone in Room Four who got by with no English at all.
      {they} fetched two bits of lettuce and sat down near the shoes.
      {they} made two ears with {their} fingers, pointed at the hutch and waited.
      + Waiting was not on the badge, but it seemed to be part of the job.
      After a while, one eye looked out from between the coats.
      Then a hand came out and took some lettuce.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: bunny }
    simple: |
      “Rabbit,” said {hero}.
      “Krolyk,” said Danylo, in his own words.
      + He was still a bit shy.
      The next day, Danylo brought two carrots.
    rich: |
      They fed the rabbit side by side and listened to it crunch.
      “Rabbit,” said {hero}, and Danylo said, “Krolyk.”
      {hero} tried to say it, and Danylo shook his head and said it again.
      + Danylo went back to the coats twice that week, and {hero} let him.
      On Friday he was waiting at the door when {hero} came in.
      He had two carrots, and he gave {hero} the bigger one.
older:
  titles: ["{hero} and the Real Tour", "Let Me Know If You Need Anything", "{hero} Draws the Other Map"]
  slots: { adult: Mr. Ocampo, feeling: awkwardness, trouble: the new girl, thought: She wants to be left alone, step: make one real offer }
  recap:
    premise: "{hero} had been asked to show Samira around, and had hardly said a word to her."
    outcome: "{hero} told Samira, “There’s a seat by me at lunch,” and Samira took it."
    role: "{their} teacher"
    slots: { trouble: helping Samira settle in }
  problem:
    scene: { room: classroom, pose: stand, mood: calm, prop: map }
    simple: |
      {adult} asked {hero} to show Samira around.
      It was her third school in two years.
      She did not smile or say much.
      + She kept her coat on.
    rich: |
      {adult} asked {hero} to show the new girl around, since {they} sat nearest the door.
      Her name was Samira, and this was her third school in two years.
      She kept her coat on, like someone who did not expect to stay.
      + She had the look of a person who had already seen a lot of gyms.
      {hero} wanted to do a decent job of it.
      {they} had just never had to think about what there was to show.
  setback:
    scene: { room: classroom, pose: stand, mood: worried }
    simple: |
      “Ask if you need stuff,” said {hero}.
      “They all say that,” said Samira.
      At lunch, she sat out in the hall.
      + She had not asked for a thing.
    rich: |
      “That’s the gym, and that’s the library,” said {hero}, passing signs that said so.
      {they} finished with, “Let me know if you need anything.”
      “Sure, that’s what they said at the last one,” said Samira.
      At noon, {hero} came back to the room for {their} water bottle.
      Samira was out in the hall, eating crackers and reading the fire drill poster.
      + It was not a long poster, and she seemed to have been there for some time.
  low_point:
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      {hero} hung back, with a knot in {their} gut.
      “{thought},” {they} thought.
      + It was a handy thing to think.
    rich: |
      {hero} hung back by the door, with a small knot in {their} stomach.
      {they} had done what {they} had been asked, and {their} fries were getting cold.
      “{thought},” {they} thought.
      + It was a handy thing to believe, since it meant doing nothing.
      Then {they} pictured the lunchroom as it would look with no faces you knew.
      + It had three hundred seats, and every one might be somebody’s.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: map }
    simple: |
      {hero} drew a map of what signs don’t say.
      It had the good sink and the bad stairs.
      “This X is your seat, next to me.”
      + Samira read it all.
    rich: |
      You could not ask for what you needed, {hero} saw, if you did not know what there was.
      {they} tore out a page and drew the school as it really was.
      It showed the warm radiator, the door that stuck and the chili to avoid.
      “That tour was bad, so here’s the real one,” {they} told Samira.
      “The X is a seat at my table, today or any day.”
      + Samira studied it for a while and asked what was wrong with the chili.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy }
    simple: |
      She did not come that day, so {hero} asked again.
      On the third day, she came.
      + She did not say much at first.
      She sat down and took off her coat.
    rich: |
      Samira did not come that day, and {hero} asked again the next.
      On Wednesday Samira showed up with a tray, and {hero} said her name right for the table.
      + She mostly listened, and {hero} filled her in on who was who.
      In time Samira found her own friends, in the robot club.
      But that first Friday, she gave back the map with two things fixed.
      Then she hung her coat on the back of the chair.
report:
  summaries:
    - "We read a story in which {hero} was asked to help a new classmate. The first try missed, so {hero} thought about how the day felt to a newcomer and made one simple offer."
    - "In today’s story, {hero} welcomed someone new and gave them time. The newcomer joined in at their own pace."
  questions:
    - "What do you think the first day felt like for the new child in the story?"
    - "Why did {hero}’s second try work better?"
    - "What would a new kid need to know about your school that no sign says?"
    - "When were you the new one? What helped?"
  tips:
    - "When a new child joins the class, help {hero} learn to say their name and think of one specific offer, such as a seat or a game."
    - "Mention that a newcomer may say no at first because everything is tiring. A friendly second invitation, days later, often matters most."
